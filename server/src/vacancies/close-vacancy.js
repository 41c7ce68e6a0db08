import { hasBookings } from "@aflos/rules/postings";
import { hasEnded } from "@aflos/rules/time";
import { ApiError, requireFound } from "../http/api-error.js";
import { queueNotices } from "../notifications/queue-notices.js";
import { lockOwnVacancy, markVacanciesClosed, markVacancyRemoved } from "./queries.js";
import { requireActive } from "./requirements.js";

export async function closeLockedVacancies({ clock, live }, transaction, vacancyIds) {
  await markVacanciesClosed(transaction, vacancyIds, clock.now());
  await queueNotices(transaction, { kind: "vacancy_closed", vacancyIds });
  transaction.afterCommit(() => live.announceVacanciesChanged(vacancyIds));
}

/** Stops recruiting; bookings stand. Closing a closed vacancy changes nothing. */
export async function closeVacancy(context, transaction, { vacancyId, clientId }) {
  const vacancy = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  if (vacancy.status === "closed" && !vacancy.removedAt) return;
  requireActive(vacancy, context.clock.now());
  await closeLockedVacancies(context, transaction, [vacancyId]);
}

/** Keeps the row for its responses and conversations. A repeat changes nothing. */
export async function deleteVacancy(context, transaction, { vacancyId, clientId }) {
  const vacancy = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  if (vacancy.removedAt) return;
  if (hasBookings(vacancy)) throw new ApiError(422, "posting_has_bookings");

  const now = context.clock.now();
  await markVacancyRemoved(transaction, vacancyId, now);
  if (!hasEnded(vacancy, now)) {
    await queueNotices(transaction, { kind: "vacancy_removed", vacancyIds: [vacancyId] });
  }
  transaction.afterCommit(() => context.live.announceVacanciesChanged([vacancyId]));
}
