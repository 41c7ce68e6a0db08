/** Returns the screen and the link path that a notification opens. */
export function getNotificationLink({ role, vacancyId, conversationId }) {
  if (conversationId) return { screen: "Conversation", path: `conversations/${conversationId}` };
  if (role === "client") return { screen: "PostingDetail", path: `postings/${vacancyId}` };
  return { screen: "VacancyDetail", path: `vacancies/${vacancyId}` };
}
