import { getTerms, listChangedTerms } from "@aflos/rules/response-moves";
import { respondInputSchema } from "@aflos/rules/schemas/responses";
import { isOpen } from "@aflos/rules/vacancy-status";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { setResponseDraft, useResponseDraftStore } from "@/contexts/responseDraftStore";
import { api, withIdempotencyKey } from "@/services/api";
import { invalidatePostingQueries } from "@/services/postings";
import { showErrorToast, showToast } from "@/services/toasts";
import { useIdempotencyKey } from "./useIdempotencyKey";
import { useNow } from "./useNow";
import { useResponseSummary } from "./useResponses";
import { getVacancyQueryKey, useVacancyPolling } from "./useVacancy";

function useRespondMutation(vacancy) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { getKey } = useIdempotencyKey();
  return useMutation({
    mutationFn: (body) =>
      api.post(`/vacancies/${vacancy.id}/responses`, body, withIdempotencyKey(getKey(body))),
    onSuccess(response) {
      const respondedVacancy = { ...vacancy, responded: true, response };
      queryClient.setQueryData(getVacancyQueryKey(vacancy.id), respondedVacancy);
      setResponseDraft(vacancy.id, "");
      showToast(t("respond.sent"));
    },
    onError: showErrorToast,
    onSettled: () => invalidatePostingQueries(queryClient),
  });
}

/** Sending is blocked while the vacancy's terms differ from those that the locum has seen. */
export function useRespondForm(vacancy) {
  const now = useNow();
  const message = useResponseDraftStore((drafts) => drafts.messages[vacancy.id] ?? "");
  const [seenTerms, setSeenTerms] = useState(() => getTerms(vacancy));
  const summary = useResponseSummary();
  const mutation = useRespondMutation(vacancy);
  useVacancyPolling(vacancy.id);

  const input = respondInputSchema.safeParse({ message, version: vacancy.version });
  const isAvailable = isOpen(vacancy, now);
  const hasChangedTerms = listChangedTerms(seenTerms, vacancy).length > 0;

  return {
    message,
    setMessage: (text) => setResponseDraft(vacancy.id, text),
    lastMessage: summary.data?.lastMessage,
    isAvailable,
    seenTerms,
    hasChangedTerms,
    acknowledgeTerms: () => setSeenTerms(getTerms(vacancy)),
    canSend: input.success && isAvailable && !hasChangedTerms && !vacancy.responded,
    isSending: mutation.isPending,
    send: () => mutation.mutate(input.data),
  };
}
