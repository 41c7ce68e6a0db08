/** Text with the special characters of HTML, SQL patterns, i18next, mail headers and iCalendar. */
export const MARKUP_TEXT = `<u>O'Neill</u> "100%" &amp; {{count}}; 🩺\nX-Typed: yes`;
