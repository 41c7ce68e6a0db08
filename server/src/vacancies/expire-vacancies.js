import { markEndedVacanciesExpired } from "./queries.js";

/** Stores the status that readers already derive from `endAt`. */
export async function expireVacancies({ db, clock }) {
  await markEndedVacanciesExpired(db, clock.now());
}
