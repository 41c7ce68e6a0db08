import { PENALTIES } from "./penalties.js";
import { PROVINCES } from "./provinces.js";
import { listTownsByKeys } from "./queries.js";
import { joinIntoKey, listTypoCorrections, splitIntoWords, toSearchKey } from "./search-key.js";

const MIN_CITY_POPULATION = 50_000;
const MAX_NAME_WORD_COUNT = 8;
// Other names are mostly foreign or dialect, so a prefix of one counts for little.
const OTHER_NAME_PREFIX_WEIGHT = 0.02;

/** People name the districts of a city, as in "Amsterdam Noord", but not those of a village. */
export function isCity(town) {
  return town.population >= MIN_CITY_POPULATION;
}

function createTerm(split) {
  const words = splitIntoWords(split.townText);
  if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return [];
  const key = joinIntoKey(words);
  // "Hengelo (Gld)" is the name "hengelo" with the qualifier "gld".
  const qualifiers = new Map();
  for (let length = 1; length < words.length; length += 1) {
    qualifiers.set(joinIntoKey(words.slice(0, length)), words.slice(length).join(""));
  }
  return {
    split,
    key,
    qualifiers,
    corrections: new Set(),
    endsQuery: split.townPosition !== "leading",
  };
}

function namesRegionOf(town, qualifier) {
  const province = PROVINCES.find(({ name }) => name === town.province);
  const nameKeys = [town.province, town.municipality].filter(Boolean).map(toSearchKey);
  return [...nameKeys, ...(province?.otherKeys ?? [])].some((key) => key.startsWith(qualifier));
}

function classifyMatch(term, town) {
  const qualifier = term.qualifiers.get(town.key);
  if (town.key === term.key || (qualifier && namesRegionOf(town, qualifier))) {
    return town.isOwnName ? "ownName" : "otherName";
  }
  if (term.endsQuery && town.key.startsWith(term.key)) return "prefix";
  if (term.endsQuery && /^\D+$/.test(qualifier ?? "") && town.isOwnName && isCity(town)) {
    return "district";
  }
  return term.corrections.has(town.key) ? "typo" : null;
}

function createMatch(term, town) {
  const kind = classifyMatch(term, town);
  if (!kind) return [];
  const isExact = kind === "ownName" || kind === "otherName";
  const isGuess = !isExact && !term.split.isDelimited;
  return {
    town,
    kind,
    isExact,
    penalty: PENALTIES.town[kind] + (isGuess ? PENALTIES.guessedBoundary : 0),
    weight: town.population * (town.isOwnName || isExact ? 1 : OTHER_NAME_PREFIX_WEIGHT),
  };
}

/** "Haag" in "Den Haag" and "Bergen" in "Bergen op Zoom" are part of a longer town name. */
function isPartOfLongerName({ key }, terms) {
  return terms.some(
    (other) =>
      // One extra character is more likely a house letter: "Kerkweg 1 E Ede" is not in Eede.
      other.key.length > key.length + 1 &&
      other.key.includes(key) &&
      other.townMatches.some(({ kind }) => kind !== "district"),
  );
}

async function matchTerms(db, terms) {
  if (terms.length === 0) return [];
  const towns = await listTownsByKeys(db, {
    keys: terms.flatMap((term) => [term.key, ...term.qualifiers.keys(), ...term.corrections]),
    prefixes: terms.filter((term) => term.endsQuery).map((term) => term.key),
  });
  return terms.map((term) => ({
    ...term,
    townMatches: towns.flatMap((town) => createMatch(term, town)),
  }));
}

function hasLiteralMatch({ townMatches }) {
  return townMatches.some(({ town, isExact }) => isExact || town.isOwnName);
}

function addCorrections(term) {
  const isArbitraryWordRun = !term.split.isDelimited && term.split.townText.includes(" ");
  if (isArbitraryWordRun || hasLiteralMatch(term)) return term;
  return { ...term, corrections: new Set(listTypoCorrections(term.key)) };
}

function isConclusive(term) {
  const hasExactMatch = term.townMatches.some(({ isExact }) => isExact);
  return term.endsQuery && (hasExactMatch || (term.split.isDelimited && hasLiteralMatch(term)));
}

/** Returns those of `splits` whose `townText` names a town, each with its `townMatches`. */
export async function matchTowns(db, splits) {
  let terms = await matchTerms(db, splits.flatMap(createTerm));
  if (!terms.some(isConclusive)) terms = await matchTerms(db, terms.map(addCorrections));
  return terms
    .filter((term) => term.townMatches.length > 0 && !isPartOfLongerName(term, terms))
    .map(({ split, townMatches }) => ({ ...split, townMatches }));
}
