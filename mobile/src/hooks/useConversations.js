import { useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "@/services/api";
import { CONVERSATION_KEYS } from "@/services/messageKeys";
import { usePagedQuery } from "./usePagedQuery";

export function findInboxRow(queryClient, isMatch) {
  const pages = queryClient.getQueryData(CONVERSATION_KEYS.inbox)?.pages ?? [];
  return pages.flatMap((page) => page.items).find(isMatch);
}

export function useInbox() {
  return usePagedQuery({ queryKey: CONVERSATION_KEYS.inbox, path: "/conversations" });
}

/** Starts from the inbox's copy, so that a thread opens at once and offline. */
export function useConversation(conversationId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: CONVERSATION_KEYS.getDetail(conversationId),
    queryFn: ({ signal }) =>
      api.get(`/conversations/${encodeURIComponent(conversationId)}`, { signal }),
    initialData: () => findInboxRow(queryClient, ({ id }) => id === conversationId),
  });
}
