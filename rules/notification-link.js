/** Returns the screen that a push opens, with its params, and the path that a mail links to. */
export function getNotificationLink({ role, vacancyId, conversationId }) {
  if (conversationId) {
    return {
      screen: "Conversation",
      params: { conversationId },
      path: `conversations/${conversationId}`,
    };
  }
  if (role === "client") {
    return { screen: "PostingDetail", params: { vacancyId }, path: `postings/${vacancyId}` };
  }
  return { screen: "VacancyDetail", params: { vacancyId }, path: `vacancies/${vacancyId}` };
}
