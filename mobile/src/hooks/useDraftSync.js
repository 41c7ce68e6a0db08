import { SECOND_MS } from "@aflos/rules/limits";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { isRefusal, publishDraft, retractDraft } from "@/contexts/draftLifecycle";
import { selectNextDraftToSend, useDraftStore } from "@/contexts/draftStore";
import { invalidatePostingQueries } from "@/services/postings";
import { showToast } from "@/services/toasts";
import { translator } from "@/services/translator";
import { useIsOnline } from "./useIsOnline";

const RETRY_INTERVAL_MS = 20 * SECOND_MS;
// Keeps a flapping connection from resending one draft in a tight loop.
const RECONNECT_DELAY_MS = 2 * SECOND_MS;

async function sendDraft(draft, queryClient) {
  try {
    if (draft.isDiscarded) {
      await retractDraft(draft);
    } else if (await publishDraft(draft)) {
      showToast(translator.t("drafts.published"));
    }
  } catch (error) {
    if (!isRefusal(error)) return;
    const textKey = draft.isDiscarded ? "drafts.retractRefused" : "drafts.publishRefused";
    showToast(translator.t(textKey, { reason: error.message }), { type: "error" });
  }
  invalidatePostingQueries(queryClient);
}

/** Sends the drafts one at a time while the server can be reached. Every request is idempotent. */
export function useDraftSync() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const draft = useDraftStore(selectNextDraftToSend);
  const lastSentDraft = useRef(null);

  useEffect(() => {
    if (!draft || !isOnline) return undefined;
    let timer = setTimeout(
      sendAndScheduleRetry,
      draft === lastSentDraft.current ? RECONNECT_DELAY_MS : 0,
    );

    function sendAndScheduleRetry() {
      lastSentDraft.current = draft;
      sendDraft(draft, queryClient);
      timer = setTimeout(sendAndScheduleRetry, RETRY_INTERVAL_MS);
    }

    return () => clearTimeout(timer);
  }, [draft, isOnline, queryClient]);
}
