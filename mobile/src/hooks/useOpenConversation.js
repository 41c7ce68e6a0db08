import { useNavigation } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { api } from "@/services/api";
import { CONVERSATION_KEYS } from "@/services/messageKeys";
import { showErrorToast } from "@/services/toasts";
import { useAccount } from "./useAccount";
import { findInboxRow } from "./useConversations";

/** `openConversation({ vacancyId, locumId })` shows the thread; a locum leaves out `locumId`. */
export function useOpenConversation() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (parties) => api.post("/conversations", parties),
    onSuccess: (conversation) =>
      queryClient.setQueryData(CONVERSATION_KEYS.getDetail(conversation.id), conversation),
    onError: showErrorToast,
  });

  function showConversation({ id }) {
    navigation.navigate("Conversation", { conversationId: id }, { pop: true });
  }

  function openConversation({ vacancyId, locumId = account.id }) {
    const listedConversation = findInboxRow(
      queryClient,
      (row) => row.vacancyId === vacancyId && row.locumId === locumId,
    );
    if (listedConversation) showConversation(listedConversation);
    else mutate({ vacancyId, locumId }, { onSuccess: showConversation });
  }

  return { openConversation, isOpening: isPending };
}
