import { MINUTE_MS } from "@aflos/rules/limits";
import { sendMail } from "../mail/send-mail.js";
import { getTranslate } from "../texts.js";
import { claimDueReport, markReportMailed } from "./report-queries.js";

const RETRY_DELAY_MS = 5 * MINUTE_MS;

// In English only, like the logs and commands that the operator also reads.
function composeReportMail(report) {
  const { id, vacancyId, conversationId, reason, explanation } = report;
  const subjectName = conversationId ? `conversation ${conversationId}` : `posting ${vacancyId}`;
  return {
    language: "en",
    subject: `Aflos report ${id}: ${subjectName}`,
    heading: `A user reported ${subjectName}`,
    paragraphs: explanation ? [explanation] : [],
    details: [
      { label: "Reason", value: getTranslate("en")(`reportReason.${reason}`) },
      { label: "Reported", value: report.reported },
      { label: "Reported by", value: report.reporter },
      { label: `Posting ${vacancyId}`, value: report.postingText },
    ],
    footer: "To suspend an account, run: npm run account:suspend -- EMAIL",
  };
}

/** Mails each report that is due to the operator, and stops at the first failure. */
export async function mailDueReports(context) {
  const { db, clock, settings } = context;
  while (true) {
    const now = clock.now();
    const retryAt = new Date(now.getTime() + RETRY_DELAY_MS);
    const report = await claimDueReport(db, { now, retryAt });
    if (!report) return;

    const mail = { to: settings.operatorEmail, ...composeReportMail(report) };
    if ((await sendMail(context, mail)) !== "sent") return;
    await markReportMailed(db, report.id);
  }
}
