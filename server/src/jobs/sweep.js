import { removeExpiredAccountRecords } from "../accounts/remove-expired-records.js";
import { mailDueReports } from "../moderation/mail-reports.js";
import { expireVacancies } from "../vacancies/expire-vacancies.js";

/**
 * Each task takes the context. They run at start-up and each minute, possibly in several
 * processes at once, so each must be idempotent.
 */
const SWEEP_TASKS = [expireVacancies, removeExpiredAccountRecords, mailDueReports];

export async function runSweep(context) {
  for (const task of SWEEP_TASKS) {
    try {
      await task(context);
    } catch (error) {
      context.logger.error({ err: error, task: task.name }, "sweep task failed");
    }
  }
}
