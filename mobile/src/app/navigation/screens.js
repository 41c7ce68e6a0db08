import { ConversationScreen } from "../messages/ConversationScreen";
import { EditPostingScreen } from "../postings/EditPostingScreen";
import { PostShiftScreen } from "../postings/PostShiftScreen";
import { PostingDetailScreen } from "../postings/PostingDetailScreen";
import { RepeatPostingScreen } from "../postings/RepeatPostingScreen";
import { ResponseDetailScreen } from "../postings/ResponseDetailScreen";
import { AboutScreen } from "../settings/AboutScreen";
import { BlockedUsersScreen } from "../settings/BlockedUsersScreen";
import { CalendarLinkScreen } from "../settings/CalendarLinkScreen";
import { ChangePasswordScreen } from "../settings/ChangePasswordScreen";
import { DeleteAccountScreen } from "../settings/DeleteAccountScreen";
import { EditProfileScreen } from "../settings/EditProfileScreen";
import { HomeLocationScreen } from "../settings/HomeLocationScreen";
import { LanguageScreen } from "../settings/LanguageScreen";
import { NotificationSettingsScreen } from "../settings/NotificationSettingsScreen";
import { PrivacyScreen } from "../settings/PrivacyScreen";
import { FeedScreen } from "../tabs/FeedScreen";
import { MessagesScreen } from "../tabs/MessagesScreen";
import { MyPostingsScreen } from "../tabs/MyPostingsScreen";
import { MyResponsesScreen } from "../tabs/MyResponsesScreen";
import { ProfileScreen } from "../tabs/ProfileScreen";
import { SearchScreen } from "../tabs/SearchScreen";
import { SearchResultsScreen } from "../vacancies/SearchResultsScreen";
import { VacancyDetailScreen } from "../vacancies/VacancyDetailScreen";
import { WishesScreen } from "../vacancies/WishesScreen";

// The names are those of services/routes.js, which holds each screen's link.
export const TAB_SCREENS = {
  Feed: FeedScreen,
  Search: SearchScreen,
  MyResponses: MyResponsesScreen,
  MyPostings: MyPostingsScreen,
  Messages: MessagesScreen,
  Profile: ProfileScreen,
};

export const STACK_SCREENS = {
  SearchResults: SearchResultsScreen,
  Wishes: WishesScreen,
  VacancyDetail: VacancyDetailScreen,
  PostShift: PostShiftScreen,
  PostingDetail: PostingDetailScreen,
  EditPosting: EditPostingScreen,
  RepeatPosting: RepeatPostingScreen,
  ResponseDetail: ResponseDetailScreen,
  Conversation: ConversationScreen,
  EditProfile: EditProfileScreen,
  HomeLocation: HomeLocationScreen,
  NotificationSettings: NotificationSettingsScreen,
  CalendarLink: CalendarLinkScreen,
  Language: LanguageScreen,
  Privacy: PrivacyScreen,
  ChangePassword: ChangePasswordScreen,
  BlockedUsers: BlockedUsersScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
};
