import { useMutation, useQueryClient } from "@tanstack/react-query";
import { moveDraftToOutbox, setEntrySending, useComposerStore } from "@/contexts/composerStore";
import { receiveMessage } from "@/contexts/messageEvents";
import { api, withIdempotencyKey } from "@/services/api";
import { showErrorToast } from "@/services/toasts";

// An entry leaves the outbox when the live connection confirms it, and at sign-out.
function isInOutbox({ idempotencyKey }) {
  return useComposerStore
    .getState()
    .outbox.some((entry) => entry.idempotencyKey === idempotencyKey);
}

async function sendEntry(queryClient, entry) {
  if (!isInOutbox(entry)) return;
  const { conversationId, body, idempotencyKey } = entry;
  const path = `/conversations/${conversationId}/messages`;
  const message = await api.post(path, { body }, withIdempotencyKey(idempotencyKey));
  await receiveMessage(queryClient, message);
}

export function useSendMessage(conversationId) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    // Mutations in one scope run one at a time, so messages arrive in the order of typing.
    scope: { id: `send-${conversationId}` },
    mutationFn: (entry) => sendEntry(queryClient, entry),
    onError(error, entry) {
      if (!isInOutbox(entry)) return;
      setEntrySending(entry, false);
      showErrorToast(error);
    },
  });

  return {
    sendDraft() {
      const entry = moveDraftToOutbox(conversationId);
      if (entry) mutate(entry);
    },
    retryEntry(entry) {
      setEntrySending(entry, true);
      mutate(entry);
    },
  };
}
