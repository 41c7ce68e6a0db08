import { MAX_REPEAT_DATES } from "@aflos/rules/limits";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { openScreen } from "@/services/navigation";
import { invalidatePostingQueries, repeatPosting } from "@/services/postings";
import { showErrorToast, showToast } from "@/services/toasts";
import { createUniqueId } from "@/utils/createUniqueId";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

export function useRepeatPosting(vacancy) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [dates, setDates] = useState([]);
  // One key for any selection: after a lost response, a changed selection must not double dates.
  const [idempotencyKey] = useState(createUniqueId);
  const mutation = useMutation({
    mutationFn: () => repeatPosting(vacancy, dates, idempotencyKey),
    onSettled: () => invalidatePostingQueries(queryClient),
  });
  const { allowLeaving } = useUnsavedChangesGuard(dates.length > 0);

  /** Adds `toggledDates`, or removes them if all are already selected. */
  function toggleDates(toggledDates) {
    const otherDates = dates.filter((date) => !toggledDates.includes(date));
    const isRemoval = toggledDates.every((date) => dates.includes(date));
    const newDates = isRemoval ? otherDates : [...otherDates, ...toggledDates].sort();
    if (newDates.length <= MAX_REPEAT_DATES) setDates(newDates);
    else showToast(t("repeat.limitReached", { max: MAX_REPEAT_DATES }), { type: "info" });
  }

  function leaveWithToast(text, options) {
    showToast(text, options);
    allowLeaving();
    openScreen("MyPostings");
  }

  function showPublishError(error) {
    if (error.code === "idempotency_key_reused") {
      leaveWithToast(t("repeat.earlierSelectionPublished"), { type: "info" });
    } else if (error.fields?.dates) {
      showToast(error.fields.dates, { type: "error" });
    } else {
      showErrorToast(error);
    }
  }

  function publish() {
    mutation.mutate(undefined, {
      onSuccess: ({ items }) => leaveWithToast(t("repeat.published", { count: items.length })),
      onError: showPublishError,
    });
  }

  return { dates, toggleDates, publish, isPublishing: mutation.isPending };
}
