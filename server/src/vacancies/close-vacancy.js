import { hasBookings } from "@aflos/rules/postings";
import { hasEnded } from "@aflos/rules/time";
import { ApiError, requireFound } from "../http/api-error.js";
import { queueNotices } from "../notifications/queue.js";
import {
  lockActiveVacancies,
  lockOwnVacancy,
  markVacancyClosed,
  markVacancyRemoved,
} from "./queries.js";
import { requireActive } from "./requirements.js";

async function closeLockedVacancy({ clock, live }, transaction, vacancyId) {
  await markVacancyClosed(transaction, vacancyId, clock.now());
  await queueNotices(transaction, { kind: "vacancy_closed", vacancyId });
  transaction.afterCommit(() => live.announceVacanciesChanged([vacancyId]));
}

/** Stops recruiting; bookings stand. Closing a closed vacancy changes nothing. */
export async function closeVacancy(context, transaction, { vacancyId, clientId }) {
  const vacancy = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  if (vacancy.status === "closed" && !vacancy.removedAt) return;
  requireActive(vacancy, context.clock.now());
  await closeLockedVacancy(context, transaction, vacancyId);
}

/** Keeps the row for its responses and conversations. A repeat changes nothing. */
export async function deleteVacancy(context, transaction, { vacancyId, clientId }) {
  const vacancy = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  if (vacancy.removedAt) return;
  if (hasBookings(vacancy)) throw new ApiError(422, "posting_has_bookings");

  const now = context.clock.now();
  await markVacancyRemoved(transaction, vacancyId, now);
  if (!hasEnded(vacancy, now)) {
    await queueNotices(transaction, { kind: "vacancy_removed", vacancyId });
  }
  transaction.afterCommit(() => context.live.announceVacanciesChanged([vacancyId]));
}

/** Closes all of a client's open and filled vacancies that have not ended. */
export async function closeClientVacancies(context, transaction, { clientId }) {
  const now = context.clock.now();
  for (const vacancy of await lockActiveVacancies(transaction, clientId, now)) {
    await closeLockedVacancy(context, transaction, vacancy.id);
  }
}
