import { DAY_MS, MAX_REPORTS_PER_DAY, SECOND_MS } from "@aflos/rules/limits";
import { lockCaller } from "../accounts/lock-caller.js";
import { ApiError, requireFound } from "../http/api-error.js";
import { findMembership } from "../messages/conversation-queries.js";
import { mailDueReports } from "./mail-reports.js";
import { findVacancyClientId, insertReport, listReportsSince } from "./report-queries.js";

const IDENTIFYING_FIELDS = ["vacancyId", "conversationId", "reason", "explanation"];

async function findSubject(db, { reporterId, conversationId, vacancyId }) {
  if (conversationId) {
    const membership = requireFound(
      await findMembership(db, { userId: reporterId, conversationId }),
    );
    return { conversationId, vacancyId: membership.vacancyId, reportedId: membership.otherPartyId };
  }
  const clientId = requireFound(await findVacancyClientId(db, vacancyId));
  if (clientId === reporterId) throw new ApiError(422, "own_report");
  return { conversationId: null, vacancyId, reportedId: clientId };
}

async function storeReport(transaction, report, now) {
  await lockCaller(transaction, report.reporterId);
  const windowStart = new Date(now - DAY_MS);
  const recentReports = await listReportsSince(transaction, report.reporterId, windowStart);
  const repeatedReport = recentReports.find((recent) =>
    IDENTIFYING_FIELDS.every((field) => recent[field] === report[field]),
  );
  if (repeatedReport) return repeatedReport;

  if (recentReports.length >= MAX_REPORTS_PER_DAY) {
    throw new ApiError(429, "too_many_reports", {
      params: { max: MAX_REPORTS_PER_DAY },
      retryAfterSeconds: Math.ceil((recentReports[0].createdAt - windowStart) / SECOND_MS),
    });
  }
  return insertReport(transaction, report, now);
}

/** Stores a report, once a day for the same content, and mails it to the operator. */
export async function submitReport(context, input) {
  const { db, clock, logger } = context;
  const report = { ...input, ...(await findSubject(db, input)) };
  const { id, createdAt } = await db.runTransaction((transaction) =>
    storeReport(transaction, report, clock.now()),
  );
  // Not awaited: the sweep retries a mail that fails here.
  mailDueReports(context).catch((error) => logger.warn({ err: error }, "report not mailed"));
  return { id, createdAt };
}
