import { listTownCandidates } from "./candidates.js";
import { listPostcodeStreets, matchPartialPostcode, matchPostcode } from "./match-postcode.js";
import { matchStreets } from "./match-streets.js";
import { matchTowns } from "./match-towns.js";
import { cleanQuery, extractPostcode, listTownSplits } from "./parse-query.js";
import { compareCandidates, MAX_PENALTY_GAP, PENALTIES } from "./penalties.js";

/** The splits of `text` with a recognised town, and then `text` as an address without one. */
async function listSplits(db, text) {
  return [...(await matchTowns(db, listTownSplits(text))), { addressText: text }];
}

async function matchNames(db, splits) {
  const townCandidates = splits.filter((split) => split.townMatches).flatMap(listTownCandidates);
  return [...(await matchStreets(db, splits)), ...townCandidates];
}

async function matchWithoutPostcode(db, text) {
  const splits = await listSplits(db, text);
  return [...(await matchPartialPostcode(db, text, splits)), ...(await matchNames(db, splits))];
}

async function matchWithPostcode(db, { text, postcode, remainder }) {
  const splits = await listSplits(db, remainder);
  const agreeingCandidates = await matchPostcode(db, postcode, splits);
  if (agreeingCandidates.length > 0) return agreeingCandidates;

  return [
    // What looks like a postcode may be none, as in "Rijksweg 1200 De Meern".
    ...(await matchWithoutPostcode(db, text)),
    ...(await matchNames(db, splits)),
    ...(await listPostcodeStreets(db, postcode, PENALTIES.contradictedPostcode)),
  ];
}

function selectBestPlaces(candidates, limit) {
  const rankedCandidates = candidates.toSorted(compareCandidates);
  const selected = [];
  for (const candidate of rankedCandidates) {
    const penaltyGap = candidate.penalty - rankedCandidates[0].penalty;
    if (selected.length === limit || penaltyGap > MAX_PENALTY_GAP) break;
    const isDuplicate = selected.some(
      ({ id, place }) => id === candidate.id || place.text === candidate.place.text,
    );
    if (!isDuplicate) selected.push(candidate);
  }
  return selected.map(({ place }) => place);
}

/** Resolves with at most `limit` places for the typed `query`, best first. */
export async function suggestPlaces({ db }, { query, limit }) {
  const text = cleanQuery(query);
  const postcodeParts = extractPostcode(text);
  const candidates = postcodeParts
    ? await matchWithPostcode(db, { text, ...postcodeParts })
    : await matchWithoutPostcode(db, text);
  return selectBestPlaces(candidates, limit);
}
