import { MAX_POSTINGS_PER_DAY, SECOND_MS } from "@aflos/rules/limits";
import { listPeriodIssues } from "@aflos/rules/postings";
import { addCalendarDays, getDutchDayStart, toDutchDate } from "@aflos/rules/time";
import { lockCaller } from "../accounts/lock-caller.js";
import { ApiError } from "../http/api-error.js";
import { runIdempotently } from "../http/idempotency.js";
import { requireNoIssues } from "../http/parse-input.js";
import { queueAlertRun } from "../notifications/alert-run-queries.js";
import { countPublishedSince, findOwnVacancy, insertVacancies } from "./queries.js";

async function requireDailyAllowance(transaction, { clientId, postingCount, now }) {
  const today = toDutchDate(now);
  const publishedCount = await countPublishedSince(transaction, clientId, getDutchDayStart(today));
  if (publishedCount + postingCount <= MAX_POSTINGS_PER_DAY) return;

  const nextDayStart = getDutchDayStart(addCalendarDays(today, 1));
  throw new ApiError(429, "daily_posting_limit", {
    params: { max: MAX_POSTINGS_PER_DAY },
    retryAfterSeconds: Math.ceil((nextDayStart - now) / SECOND_MS),
  });
}

/** Publishes validated `postings` together and resolves with their ids. */
export async function publishVacancies(context, transaction, { clientId, postings }) {
  // The lock serialises the daily count, and publishing against suspension and deletion.
  await lockCaller(transaction, clientId, "client");
  const now = context.clock.now();
  await requireDailyAllowance(transaction, { clientId, postingCount: postings.length, now });

  const vacancyIds = await insertVacancies(transaction, { clientId, postings, now });
  await queueAlertRun(transaction, vacancyIds);
  transaction.afterCommit(() => {
    context.live.announceVacanciesOpened(vacancyIds);
    context.live.announceVacanciesChanged(vacancyIds);
  });
  return vacancyIds;
}

export function postVacancy(context, { clientId, posting, idempotencyKey }) {
  const now = context.clock.now();
  return context.db.runTransaction(async (transaction) => {
    const operation = { userId: clientId, key: idempotencyKey, payload: { posting } };
    const [vacancyId] = await runIdempotently(transaction, operation, () => {
      // Checked on the first call only: a retry may arrive after startAt.
      requireNoIssues(listPeriodIssues(posting, { now }));
      return publishVacancies(context, transaction, { clientId, postings: [posting] });
    });
    return findOwnVacancy(transaction, { vacancyId, clientId }, now);
  });
}
