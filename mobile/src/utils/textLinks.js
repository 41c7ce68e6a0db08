import { find as findWebLinks } from "linkifyjs";

const ALLOWED_SCHEME = /^(https?|mailto):/i;

const INTERNATIONAL_NUMBER = /(?:\+|00)[1-9]\d{0,2}(?: ?\(0\))?(?:[ -]{0,3}\d){8,11}/;
// The look-arounds exclude an IBAN's account number and a date followed by a time.
const DUTCH_NUMBER = /(?<!\d\d [A-Z]{4} )(?!\d\d-\d\d-\d{4}\b)\(?0[1-9](?:\)?[ -]{0,3}\d){8}/;
const PHONE_NUMBER = new RegExp(
  `(?<![\\w+])(?:${INTERNATIONAL_NUMBER.source}|${DUTCH_NUMBER.source})(?!\\w|:\\d)`,
  "g",
);

function findPhoneLinks(text) {
  return Array.from(text.matchAll(PHONE_NUMBER), ({ 0: number, index }) => ({
    start: index,
    end: index + number.length,
    href: `tel:${number.replace(/\(0\)|[^\d+]/g, "")}`,
  }));
}

/** Splits `text` into `{ text, href? }` parts, with an `href` for each address or phone number. */
export function splitLinks(text) {
  const webLinks = findWebLinks(text, { defaultProtocol: "https" });
  const links = [
    ...webLinks.filter(({ href }) => ALLOWED_SCHEME.test(href)),
    ...findPhoneLinks(text),
  ];
  const parts = [];
  let position = 0;
  for (const { start, end, href } of links.sort((first, second) => first.start - second.start)) {
    if (start < position) continue;
    parts.push({ text: text.slice(position, start) }, { text: text.slice(start, end), href });
    position = end;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text !== "");
}
