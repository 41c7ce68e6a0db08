// Every screen's link. Opening a screen that has a `role` makes that role the active one.
export const AUTH_ROUTES = {
  Welcome: { path: "welcome" },
  SignIn: { path: "sign-in" },
};

export const TAB_ROUTES = {
  Feed: { path: "feed", role: "locum" },
  Search: { path: "search", role: "locum" },
  MyResponses: { path: "responses", role: "locum" },
  MyPostings: { path: "postings", role: "client" },
  Messages: { path: "messages" },
  Profile: { path: "profile" },
};

export const STACK_ROUTES = {
  SearchResults: { path: "search/results", role: "locum" },
  Wishes: { path: "wishes", role: "locum" },
  VacancyDetail: { path: "vacancies/:vacancyId", role: "locum" },
  PostShift: { path: "postings/new", role: "client" },
  PostingDetail: { path: "postings/:vacancyId", role: "client" },
  EditPosting: { path: "postings/:vacancyId/edit", role: "client" },
  RepeatPosting: { path: "postings/:vacancyId/repeat", role: "client" },
  ResponseDetail: { path: "responses/:responseId", role: "client" },
  Conversation: { path: "conversations/:conversationId" },
  EditProfile: { path: "profile/edit" },
  HomeLocation: { path: "settings/home" },
  NotificationSettings: { path: "settings/notifications" },
  CalendarLink: { path: "settings/calendar" },
  Language: { path: "settings/language" },
  Privacy: { path: "settings/privacy" },
  ChangePassword: { path: "settings/password" },
  BlockedUsers: { path: "settings/blocked" },
  DeleteAccount: { path: "settings/delete-account" },
  About: { path: "settings/about" },
};

export function getRouteRole(name) {
  return (TAB_ROUTES[name] ?? STACK_ROUTES[name])?.role;
}

export function listTabNames(roles) {
  return Object.entries(TAB_ROUTES)
    .filter(([, { role }]) => !role || roles.includes(role))
    .map(([name]) => name);
}
