// "Gondel 14 12 Lelystad" has no fixed grammar, so these functions list every plausible division
// of the text. The look-ups then show which of them name a real place.

const MAX_TOWN_WORD_COUNT = 6;

const POSTCODE = /(?<![\p{L}\d])([1-9]\d{3})[ -]?([a-z]{2})(?!\p{L})/iu;
const TRAILING_COUNTRY = /,? (?:nederland|(?:the )?netherlands)$|, nl$/i;
const TRAILING_PARTIAL_POSTCODE = /(?<=\d\S{0,4}), [1-9]\d{0,3} ?[a-z]?$/i;
const PREPOSITION_AFTER_NUMBER = /(?<=\b\d{1,3}[a-zA-Z]?) (?:te|in) /;

// 12, 12a, 12-3, 12 bis, 12 A 2, 12-II, 12 3 hoog, 12 (ingang B)
const SPACED_ADDITION = "(?:[a-z]\\d{0,3}|\\d{1,3}|bis|hs|huis|bg|hoog|rood|zwart|i{2,3}|iv)\\b";
const NUMBER_PATTERN = `\\d{1,5}[a-z]{0,3}\\d{0,3}(?: ?[-/] ?[a-z\\d]{1,4}| ${SPACED_ADDITION}){0,2}`;
const HOUSE_NUMBER = new RegExp(`^${NUMBER_PATTERN}(?: \\([^()]*\\))?$`, "i");
// Not "2e", which is an ordinal.
const LEADING_HOUSE_NUMBER = /^(\d{1,5}[a-d]?) (.+)$/i;
const ENDS_IN_NUMBER_OR_POSTCODE = new RegExp(`(?:${NUMBER_PATTERN}|\\d{4} [a-z]{2})$`, "i");

/** Leaves single spaces, ", " between parts, and no separator at either end. */
function normalizeSeparators(text) {
  return text
    .split(/[,;\n]/)
    .map((part) => part.trim().replace(/\s+/g, " "))
    .filter(Boolean)
    .join(", ");
}

export function cleanQuery(query) {
  return normalizeSeparators(query)
    .replace(TRAILING_COUNTRY, "")
    .replace(TRAILING_PARTIAL_POSTCODE, "")
    .replace(PREPOSITION_AFTER_NUMBER, ", ");
}

/** Returns `{ postcode, remainder }`, or null when `text` holds no complete postcode. */
export function extractPostcode(text) {
  const match = POSTCODE.exec(text);
  if (!match) return null;
  return {
    postcode: match[1] + match[2].toUpperCase(),
    remainder: normalizeSeparators(text.replace(POSTCODE, ",")),
  };
}

function splitTrailingTown({ head, tail, hasComma }) {
  const isDelimited = hasComma || ENDS_IN_NUMBER_OR_POSTCODE.test(head);
  // The town in "Kerkweg 1, Nieuw Amsterdam" starts after the comma, so it is not Amsterdam.
  if (!isDelimited && /,| \d/.test(head)) return [];
  return [{ townPosition: "trailing", townText: tail, addressText: head, isDelimited }];
}

function splitLeadingTown({ head, tail, hasComma }) {
  // In "Hoorn 12" and "Hoorn Oost 3, Alphen", Hoorn is part of the street.
  if (!hasComma && /^\d+\b|,/.test(tail)) return [];
  return [{ townPosition: "leading", townText: head, addressText: tail, isDelimited: hasComma }];
}

/**
 * Lists the divisions of `text` into `townText` and `addressText`. `isDelimited` says that a comma
 * or a number marks the boundary.
 */
export function listTownSplits(text) {
  const boundaries = [...text.matchAll(/,? /g)].map(({ 0: separator, index }) => ({
    head: text.slice(0, index),
    tail: text.slice(index + separator.length),
    hasComma: separator.startsWith(","),
  }));
  return [
    { townPosition: "whole", townText: text, addressText: "", isDelimited: true },
    ...boundaries.slice(-MAX_TOWN_WORD_COUNT).flatMap(splitTrailingTown),
    ...boundaries.slice(0, MAX_TOWN_WORD_COUNT).flatMap(splitLeadingTown),
  ];
}

function listNumberSplits(text) {
  const splits = [...text.matchAll(/\d+/g)]
    .map(({ index }) => ({ streetText: text.slice(0, index), numberText: text.slice(index) }))
    .filter(({ numberText }) => HOUSE_NUMBER.test(numberText));
  const leadingNumber = LEADING_HOUSE_NUMBER.exec(text);
  if (leadingNumber) splits.push({ streetText: leadingNumber[2], numberText: leadingNumber[1] });
  return [{ streetText: text, numberText: "" }, ...splits];
}

/**
 * Lists the divisions of `addressText` into `streetText` and `numberText`. Other comma-separated
 * parts, such as a practice's name or a floor, are returned as `partsBefore` and `partsAfter`.
 */
export function listStreetSplits(addressText) {
  const parts = addressText.split(", ");
  if (parts.length === 2 && parts.some((part) => HOUSE_NUMBER.test(part))) {
    return listStreetSplits(parts.join(" "));
  }
  return parts.flatMap((part, index) =>
    listNumberSplits(part)
      .filter(({ numberText }) => numberText || parts.length === 1)
      .map((split) => ({
        ...split,
        houseNumber: split.numberText ? Number.parseInt(split.numberText, 10) : null,
        partsBefore: parts.slice(0, index),
        partsAfter: parts.slice(index + 1),
      })),
  );
}
