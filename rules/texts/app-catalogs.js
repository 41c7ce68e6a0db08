import enCommon from "./en/common.js";
import nlCommon from "./nl/common.js";
import enShell from "./en/shell.js";
import nlShell from "./nl/shell.js";
import enSearch from "./en/search.js";
import nlSearch from "./nl/search.js";
import enResponses from "./en/responses.js";
import nlResponses from "./nl/responses.js";
import enCalendar from "./en/calendar.js";
import nlCalendar from "./nl/calendar.js";
import enMessages from "./en/messages.js";
import nlMessages from "./nl/messages.js";
import enPostings from "./en/postings.js";
import nlPostings from "./nl/postings.js";
import enPlaces from "./en/places.js";
import nlPlaces from "./nl/places.js";
import enNotifications from "./en/notifications.js";
import nlNotifications from "./nl/notifications.js";
import enAccounts from "./en/accounts.js";
import nlAccounts from "./nl/accounts.js";

/** Texts that the app bundles. The server loads them too. */
export const APP_CATALOGS = [
  { en: enCommon, nl: nlCommon },
  { en: enShell, nl: nlShell },
  { en: enSearch, nl: nlSearch },
  { en: enResponses, nl: nlResponses },
  { en: enCalendar, nl: nlCalendar },
  { en: enMessages, nl: nlMessages },
  { en: enPostings, nl: nlPostings },
  { en: enPlaces, nl: nlPlaces },
  { en: enNotifications, nl: nlNotifications },
  { en: enAccounts, nl: nlAccounts },
];
