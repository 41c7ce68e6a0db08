import { roundLocumCount } from "@aflos/rules/postings";
import { findNearestTown } from "../places/queries.js";
import { countMatchingLocums } from "./reach-queries.js";

/** Counts from the nearest town's point, so that moving `shift` cannot locate a locum's home. */
export async function estimateReach({ db, clock }, { clientId, shift }) {
  const { lat, lng } = await findNearestTown(db, shift);
  const locumCount = await countMatchingLocums(db, { ...shift, clientId, lat, lng }, clock.now());
  return { locumCount: roundLocumCount(locumCount) };
}
