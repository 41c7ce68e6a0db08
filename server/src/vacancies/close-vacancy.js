import { hasBookings } from "@aflos/rules/postings";
import { ApiError, requireFound } from "../http/api-error.js";
import {
  lockActiveVacancies,
  lockOwnVacancy,
  markVacancyClosed,
  markVacancyRemoved,
} from "./queries.js";
import { requireActive } from "./requirements.js";

/** Stops recruiting; bookings stand. Closing a closed vacancy changes nothing. */
export async function closeVacancy(context, transaction, { vacancyId, clientId }) {
  const vacancy = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  if (vacancy.status === "closed" && !vacancy.removedAt) return;
  const now = context.clock.now();
  requireActive(vacancy, now);
  await markVacancyClosed(transaction, vacancyId, now);
}

/** Keeps the row for its responses and conversations. A repeat changes nothing. */
export async function deleteVacancy(context, transaction, { vacancyId, clientId }) {
  const vacancy = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  if (vacancy.removedAt) return;
  if (hasBookings(vacancy)) throw new ApiError(422, "posting_has_bookings");
  await markVacancyRemoved(transaction, vacancyId, context.clock.now());
}

/** Closes all of a client's open and filled vacancies that have not ended. */
export async function closeClientVacancies(context, transaction, { clientId }) {
  const now = context.clock.now();
  for (const vacancy of await lockActiveVacancies(transaction, clientId, now)) {
    await markVacancyClosed(transaction, vacancy.id, now);
  }
}
