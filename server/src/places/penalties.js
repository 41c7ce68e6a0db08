/** A candidate's penalty is the sum of those of its parts. The lowest is suggested first. */
export const PENALTIES = {
  town: { ownName: 0, otherName: 1, prefix: 1, district: 1.5, typo: 4.25 },
  street: { fullName: 0, endOfName: 1, prefix: 2, prefixOfLaterWord: 3 },
  correctedStreet: 3,
  /** A house number says that the street's name is finished. */
  prefixBeforeNumber: 2.5,
  /** An inexact town that no comma or number separates from the street. */
  guessedBoundary: 2,
  missingTown: 2,
  unknownHouseNumber: 0.5,
  /** Each comma-separated part that is kept as typed, such as a practice's name. */
  unmatchedPart: 0.25,
  /** The typed address at its town's point. */
  unknownStreet: 5,
  /** A street near a place that has no streets of its own, such as Scheveningen. */
  streetNearDistrict: 1,
  streetInNeighbouringTown: 6,
  /** A postcode that contradicts the street or town typed with it. */
  contradictedPostcode: 4,
};

/** Candidates whose penalty exceeds the best one's by more than this are dropped. */
export const MAX_PENALTY_GAP = 4;

export function compareCandidates(first, second) {
  return first.penalty - second.penalty || second.weight - first.weight;
}
