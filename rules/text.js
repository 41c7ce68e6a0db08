// With the u flag, \p{Surrogate} matches only unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Returns the length that every limit refers to: code points after trimming. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
export function isStorableText(text) {
  return !UNSTORABLE_CHARACTER.test(text);
}

/** Returns the last comma-separated part: "Maatweg 3, Amersfoort" gives "Amersfoort". */
export function getTownName(locationText) {
  const parts = locationText.split(",").map((part) => part.trim());
  return parts.filter(Boolean).pop() ?? locationText;
}
