import { markEndedVacanciesExpired } from "./queries.js";

/** Stores the status that readers already derive from `endAt`. */
export async function expireVacancies({ db, clock, live }) {
  const vacancyIds = await markEndedVacanciesExpired(db, clock.now());
  if (vacancyIds.length > 0) live.announceVacanciesChanged(vacancyIds);
}
