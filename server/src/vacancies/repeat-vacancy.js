import { pickPostingFields } from "@aflos/rules/postings";
import { getRepeatedPeriod, listRepeatIssues } from "@aflos/rules/repeat";
import { ApiError, requireFound } from "../http/api-error.js";
import { runIdempotently } from "../http/idempotency.js";
import { requireNoIssues } from "../http/parse-input.js";
import { publishVacancies } from "./publish-vacancies.js";
import { findOwnVacancy, findVacancies } from "./queries.js";
import { requireCurrentVersion } from "./requirements.js";

async function publishCopies(
  context,
  transaction,
  { vacancyId, clientId, dates, version, language },
) {
  const now = context.clock.now();
  const original = requireFound(await findOwnVacancy(transaction, { vacancyId, clientId }, now));
  if (original.removed) throw new ApiError(409, "vacancy_unavailable");
  requireCurrentVersion(original, version);
  requireNoIssues(listRepeatIssues(original, dates, { now, language }));

  // The feed orders equal creation times by descending id, so the soonest date is inserted last.
  const postings = dates.toReversed().map((date) => ({
    ...pickPostingFields(original),
    ...getRepeatedPeriod(original, date),
  }));
  return publishVacancies(context, transaction, { clientId, postings });
}

/** Publishes a copy on each of `request.dates`, or none. Resolves with the copies. */
export function repeatVacancy(context, { idempotencyKey, ...request }) {
  const payload = { repeatedVacancyId: request.vacancyId, dates: request.dates };
  const operation = { userId: request.clientId, key: idempotencyKey, payload };
  return context.db.runTransaction(async (transaction) => {
    const vacancyIds = await runIdempotently(transaction, operation, () =>
      publishCopies(context, transaction, request),
    );
    return findVacancies(transaction, vacancyIds, context.clock.now());
  });
}
