import { listAddressesByStreet, listAddressesNearTowns } from "./address-queries.js";
import { createAddressCandidate } from "./candidates.js";
import { listStreetSplits } from "./parse-query.js";
import { PENALTIES } from "./penalties.js";
import { joinIntoKey, listTypoCorrections, splitIntoWords } from "./search-key.js";

const MIN_KEY_LENGTH = { withTown: 2, withoutTown: 3 };
const MIN_LAST_WORD_LENGTH = 7;
// Bounds the queries that one request can cause. Real addresses need at most about six searches.
const MAX_SEARCH_COUNT = 8;

/** A search is a street split with its `key`, within `townMatches` or, without them, everywhere. */
function listSearches({ addressText, townMatches }) {
  const minKeyLength = townMatches ? MIN_KEY_LENGTH.withTown : MIN_KEY_LENGTH.withoutTown;
  return listStreetSplits(addressText)
    .filter((split) => townMatches || split.partsAfter.length === 0)
    .map((split) => {
      const words = splitIntoWords(
        split.streetText.replace(/ nr\.? ?$/i, "").replace(/str(\. ?| )$/i, "straat"),
      );
      return { ...split, townMatches, words, key: joinIntoKey(words) };
    })
    .filter(({ key }) => key.length >= minKeyLength && /[a-z]/.test(key));
}

function getStreetPenalty({ numberText }, { isFullName, isExactKey }) {
  if (isExactKey) return isFullName ? PENALTIES.street.fullName : PENALTIES.street.endOfName;
  const penalty = isFullName ? PENALTIES.street.prefix : PENALTIES.street.prefixOfLaterWord;
  return penalty + (numberText ? PENALTIES.prefixBeforeNumber : 0);
}

function getTownPenalty({ townMatches }, townId) {
  if (!townMatches) return PENALTIES.missingTown;
  const ownMatches = townMatches.filter(({ town }) => town.id === townId);
  return Math.min(...ownMatches.map(({ penalty }) => penalty));
}

async function findCandidates(db, search, { keys, isPrefix = false, extraPenalty = 0 }) {
  if (keys.length === 0) return [];
  const { houseNumber } = search;
  const townIds = search.townMatches?.map(({ town }) => town.id);
  const addresses = await listAddressesByStreet(db, {
    keys,
    isPrefix,
    townIds,
    houseNumber,
  });
  return addresses.map((address) => {
    const penalty = getStreetPenalty(search, address) + getTownPenalty(search, address.townId);
    return createAddressCandidate(address, search, penalty + extraPenalty);
  });
}

function findByPrefix(db, search) {
  return findCandidates(db, search, { keys: [search.key], isPrefix: true });
}

function expandStreetType(key) {
  return key.replace(/str$/, "straat").replace(/pln?$/, "plein").replace(/ln$/, "laan");
}

/** Forgives a typo, "ln" for "laan", and other titles or initials than the register has. */
function findByCorrection(db, search) {
  const key = expandStreetType(search.key);
  const keys = [key, ...listTypoCorrections(key)];
  const lastWord = expandStreetType(search.words.at(-1));
  if (search.townMatches && lastWord.length >= MIN_LAST_WORD_LENGTH) keys.push(lastWord);
  return findCandidates(db, search, { keys, extraPenalty: PENALTIES.correctedStreet });
}

/** The register lists the streets of Scheveningen under Den Haag. */
async function findNearTown(db, search) {
  const townIds = search.townMatches?.filter(({ isExact }) => isExact).map(({ town }) => town.id);
  if (!townIds?.length) return [];
  const { houseNumber } = search;
  const key = expandStreetType(search.key);
  const addresses = await listAddressesNearTowns(db, { key, townIds, houseNumber });
  return addresses.map((address) => {
    const penalty = address.typedTownHasStreets
      ? PENALTIES.streetInNeighbouringTown
      : PENALTIES.streetNearDistrict;
    const townPenalty = getTownPenalty(search, address.typedTownId);
    return createAddressCandidate(address, search, penalty + townPenalty);
  });
}

async function runSearches(db, searches, finders) {
  const candidates = [];
  for (const search of searches) {
    for (const find of finders) candidates.push(...(await find(db, search)));
  }
  return candidates;
}

/** `splits` have an `addressText` and, if a town was recognised, `townMatches`. */
export async function matchStreets(db, splits) {
  const searches = splits.flatMap(listSearches).slice(0, MAX_SEARCH_COUNT);
  const candidates = await runSearches(db, searches, [findByPrefix]);
  if (candidates.length > 0) return candidates;
  return runSearches(db, searches, [findNearTown, findByCorrection]);
}
