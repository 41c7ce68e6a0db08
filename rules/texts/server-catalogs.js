import enMail from "./en/mail.js";
import nlMail from "./nl/mail.js";
import enPages from "./en/pages.js";
import nlPages from "./nl/pages.js";

/** Texts of mail, push and web pages, which stay out of the app bundle. */
export const SERVER_CATALOGS = [
  { en: enMail, nl: nlMail },
  { en: enPages, nl: nlPages },
];
