import { appendResponseEvent } from "../messages/append-response-event.js";
import { queueNotices } from "../notifications/queue-notices.js";
import { queueAlertRun } from "../notifications/alert-run-queries.js";
import { listCompetingVacancyIds, listVacancyStatuses } from "./move-queries.js";

const THREAD_EVENT_BY_MOVE = {
  accept: "accepted",
  decline: "declined",
  release: "released",
  withdraw: "withdrawn",
  confirm: "confirmed",
};

const DECISION_NOTICES = { accept: "response_accepted", decline: "response_declined" };
const CANCELLATION_NOTICES = { release: "booking_released", withdraw: "booking_withdrawn" };
const DELETION_NOTICES = { release: "client_account_deleted", withdraw: "locum_account_deleted" };

function findNoticeKind({ move, wasBooking, isAccountDeletion }) {
  if (!wasBooking) return DECISION_NOTICES[move];
  return isAccountDeletion ? DELETION_NOTICES[move] : CANCELLATION_NOTICES[move];
}

async function announceStatusChanges({ live }, transaction, previousStatusById) {
  const vacancies = await listVacancyStatuses(transaction, [...previousStatusById.keys()]);
  for (const { id, status } of vacancies) {
    const previousStatus = previousStatusById.get(id);
    const vacancyIds = [id];
    if (previousStatus === "open" && status === "filled") {
      await queueNotices(transaction, { kind: "vacancy_filled", vacancyIds });
    }
    if (previousStatus === "filled" && status === "open") {
      await queueNotices(transaction, { kind: "vacancy_reopened", vacancyIds });
      await queueAlertRun(transaction, vacancyIds);
      transaction.afterCommit(() => live.announceVacanciesOpened(vacancyIds));
    }
  }
}

/**
 * Stores the thread events and notices of one move on all `responses`, and schedules its live
 * events. Each response has an `id`, a `vacancyId` and the `vacancyStatus` from before the move.
 */
export async function announceMove(context, transaction, { responses, ...change }) {
  const responseIds = responses.map(({ id }) => id);

  const event = THREAD_EVENT_BY_MOVE[change.move];
  if (event) {
    await appendResponseEvent(context, transaction, { responseIds, event, text: change.reason });
  }

  const kind = findNoticeKind(change);
  if (kind) await queueNotices(transaction, { kind, responseIds });

  const previousStatusById = new Map(responses.map((row) => [row.vacancyId, row.vacancyStatus]));
  const changedVacancyIds = [...previousStatusById.keys()];
  if (change.wasBooking || change.move === "accept") {
    await announceStatusChanges(context, transaction, previousStatusById);
    // The locum's overlapping responses gain or lose their "booked elsewhere" label.
    changedVacancyIds.push(...(await listCompetingVacancyIds(transaction, responseIds)));
  }
  transaction.afterCommit(() => context.live.announceVacanciesChanged(changedVacancyIds));
}
