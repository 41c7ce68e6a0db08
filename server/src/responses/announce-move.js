import { appendResponseEvent } from "../messages/append-response-event.js";
import { queueAlertRun, queueNotices } from "../notifications/queue.js";
import { getVacancyStatus, listCompetingVacancyIds } from "./move-queries.js";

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

async function announceBookingChange({ live }, transaction, { locumId, vacancy }) {
  const vacancyId = vacancy.id;
  const status = await getVacancyStatus(transaction, vacancyId);
  if (vacancy.status === "open" && status === "filled") {
    await queueNotices(transaction, { kind: "vacancy_filled", vacancyId });
  }
  if (vacancy.status === "filled" && status === "open") {
    await queueNotices(transaction, { kind: "vacancy_reopened", vacancyId });
    await queueAlertRun(transaction, [vacancyId]);
    transaction.afterCommit(() => live.announceVacanciesOpened([vacancyId]));
  }

  // The locum's overlapping responses gain or lose their "booked elsewhere" label.
  const competingIds = await listCompetingVacancyIds(transaction, { locumId, vacancy });
  if (competingIds.length > 0) {
    transaction.afterCommit(() => live.announceVacanciesChanged(competingIds));
  }
}

/**
 * Stores the thread event and notices of a move, and schedules its live events.
 * `vacancy` is the row as it was before the move.
 */
export async function announceMove(context, transaction, { parties, vacancy, ...change }) {
  const { vacancyId, locumId } = parties;

  const event = THREAD_EVENT_BY_MOVE[change.move];
  if (event) {
    await appendResponseEvent(transaction, context, { ...parties, event, text: change.reason });
  }

  const kind = findNoticeKind(change);
  if (kind) await queueNotices(transaction, { kind, vacancyId, locumId });

  if (change.wasBooking || change.move === "accept") {
    await announceBookingChange(context, transaction, { locumId, vacancy });
  }
  transaction.afterCommit(() => context.live.announceVacanciesChanged([vacancyId]));
}
