import { BADGES_KEY, CONVERSATION_KEYS } from "@/services/messageKeys";
import { refreshQueries } from "@/services/refreshQueries";
import { applyMessage, applyReadMark } from "@/services/threads";
import { removeFromOutbox } from "./composerStore";
import { useSessionStore } from "./sessionStore";

function isSignedInUser(userId) {
  return userId === useSessionStore.getState().user?.id;
}

/** Counts are fetched instead of adjusted, so that a lost or repeated event cannot skew them. */
function refreshUnreadCounts(queryClient) {
  refreshQueries(queryClient, CONVERSATION_KEYS.inbox);
  refreshQueries(queryClient, BADGES_KEY);
}

/** Handles a stored message, from the live connection or from the answer to sending it. */
export async function receiveMessage(queryClient, message) {
  if (isSignedInUser(message.senderId)) refreshQueries(queryClient, CONVERSATION_KEYS.inbox);
  else refreshUnreadCounts(queryClient);
  await applyMessage(queryClient, message);
  removeFromOutbox(message);
}

export function receiveOwnReadMark(queryClient, { conversationId, seq }) {
  queryClient.setQueryData(CONVERSATION_KEYS.getDetail(conversationId), (conversation) =>
    conversation?.readSeq < seq ? { ...conversation, readSeq: seq } : undefined,
  );
  refreshUnreadCounts(queryClient);
}

export function receiveReadMark(queryClient, mark) {
  if (isSignedInUser(mark.readerId)) receiveOwnReadMark(queryClient, mark);
  else applyReadMark(queryClient, mark);
}
