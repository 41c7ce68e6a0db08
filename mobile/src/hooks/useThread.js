import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { removeFromOutbox, useComposerStore } from "@/contexts/composerStore";
import { CONVERSATION_KEYS } from "@/services/messageKeys";
import { fetchThread, loadOlderMessages, trimThread } from "@/services/threads";
import { showErrorToast } from "@/services/toasts";
import { buildThreadRows, listUnreadMessages } from "@/utils/threadRows";
import { useAccount } from "./useAccount";
import { useReadMarks } from "./useReadMarks";

const NO_MESSAGES = [];

function useMessagesQuery(conversation) {
  const queryClient = useQueryClient();
  useEffect(() => () => trimThread(queryClient, conversation.id), [queryClient, conversation.id]);
  return useQuery({
    queryKey: CONVERSATION_KEYS.getMessages(conversation.id),
    queryFn: ({ signal }) => fetchThread(queryClient, conversation, signal),
  });
}

/** Returns the conversation's unsent entries. One whose HTTP response was lost is in `messages`. */
function useOutbox(conversationId, messages) {
  const outbox = useComposerStore((composer) => composer.outbox);
  useEffect(() => messages.forEach(removeFromOutbox), [messages]);
  return useMemo(() => {
    const isStored = (entry) =>
      messages.some((message) => message.idempotencyKey === entry.idempotencyKey);
    return outbox.filter((entry) => entry.conversationId === conversationId && !isStored(entry));
  }, [outbox, conversationId, messages]);
}

/** Follows `unreadMessages` until they are fresh. From then on, reading leaves it in place. */
function useUnreadMarker(unreadMessages, isFresh) {
  const [fixedMarker, setFixedMarker] = useState(null);
  const currentMarker = { seq: unreadMessages[0]?.seq, count: unreadMessages.length };
  if (isFresh && !fixedMarker) setFixedMarker(currentMarker);
  return fixedMarker ?? currentMarker;
}

/** `isConversationFresh` is false while `conversation` is still a cached copy. */
export function useThread(conversation, isConversationFresh) {
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  const query = useMessagesQuery(conversation);
  const messages = query.data ?? NO_MESSAGES;
  const outbox = useOutbox(conversation.id, messages);
  const isFresh = query.isFetchedAfterMount && isConversationFresh;
  const unreadMessages = listUnreadMessages(messages, { userId, readSeq: conversation.readSeq });
  const { seq, count } = useUnreadMarker(unreadMessages, isFresh);
  const setViewedSeq = useReadMarks(conversation, isFresh);
  const olderPage = useMutation({
    mutationFn: () => loadOlderMessages(queryClient, messages[0]),
    onError: showErrorToast,
  });
  const rows = useMemo(
    () => buildThreadRows({ messages, outbox, unreadMarker: { seq, count }, userId }),
    [messages, outbox, seq, count, userId],
  );
  const hasOlder = messages[0]?.seq > 1;

  return {
    query,
    rows,
    firstUnreadSeq: seq,
    unreadCount: unreadMessages.length,
    setViewedSeq,

    hasOlderFailed: olderPage.isError,
    loadOlder() {
      if (hasOlder && !olderPage.isPending) olderPage.mutate();
    },
  };
}
