// A search key is a name without case, accents, punctuation or spaces: [a-z0-9]*.

// Each phrase on the right is indexed and searched as the word on its left.
const SYNONYMS = {
  aande: ["a d", "ad", "aan den", "aan de"],
  burgemeester: ["burg"],
  derde: ["3e", "3de"],
  dokter: ["dr", "doctor"],
  dominee: ["ds"],
  eerste: ["1e", "1ste"],
  gebroeders: ["gebr"],
  generaal: ["gen"],
  ingenieur: ["ir"],
  jonkheer: ["jhr"],
  koning: ["kon", "koningin"],
  meester: ["mr"],
  minister: ["min"],
  monseigneur: ["mgr"],
  pastoor: ["past"],
  president: ["pres"],
  prins: ["pr", "prinses"],
  professor: ["prof"],
  sint: ["st"],
  tweede: ["2e", "2de"],
  van: ["v"],
  vande: ["v d", "vd", "van den", "van der"],
  vierde: ["4e", "4de"],
  wethouder: ["weth"],
};

const CANONICAL_WORDS = new Map(
  Object.entries(SYNONYMS).flatMap(([word, phrases]) => phrases.map((phrase) => [phrase, word])),
);
const LONGEST_PHRASES_FIRST = [...CANONICAL_WORDS.keys()].sort(
  (first, second) => second.length - first.length,
);
// The last word is left as it is: "burg" may be the start of Burgum, or the end of Den Burg.
const SYNONYM_PATTERN = new RegExp(`\\b(?:${LONGEST_PHRASES_FIRST.join("|")})(?= )`, "g");

const ALPHABET = [..."abcdefghijklmnopqrstuvwxz"];
const STREET_ENDING = /(?:straat|laan|weg|plein)$/;
const TYPO_KEY_LENGTH_RANGE = { min: 4, max: 32 };

export function splitIntoWords(text) {
  const foldedText = text
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase()
    .replaceAll("y", "ij")
    .replace(/\b0+(?=\d)/g, "");
  return foldedText.match(/[a-z0-9]+/g) ?? [];
}

export function joinIntoKey(words) {
  return words
    .join(" ")
    .replace(SYNONYM_PATTERN, (phrase) => CANONICAL_WORDS.get(phrase))
    .replaceAll(" ", "");
}

export function toSearchKey(text) {
  return joinIntoKey(splitIntoWords(text));
}

/** The keys to index `words` under. The literal one matches a half-typed "prinse" or "st". */
export function listIndexKeys(words) {
  return [...new Set([joinIntoKey(words), words.join("")])];
}

/**
 * Returns every key that is one deletion, transposition, substitution or insertion away. Looking
 * these up in a B-tree is faster than a trigram search, as most street names share their ending.
 */
export function listTypoCorrections(key) {
  const { min, max } = TYPO_KEY_LENGTH_RANGE;
  if (key.length < min || key.length > max || /\d/.test(key)) return [];

  // An intact ending holds no typo.
  const stemLength = key.replace(STREET_ENDING, "").length;
  const corrections = new Set();
  for (let index = 0; index <= stemLength; index += 1) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    corrections.add(head + tail.slice(1));
    corrections.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      corrections.add(head + letter + tail.slice(1));
      corrections.add(head + letter + tail);
    }
  }
  corrections.delete(key);
  return [...corrections];
}
