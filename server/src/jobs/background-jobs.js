import { createSenders } from "../notifications/senders.js";
import { startJobRunner } from "./job-runner.js";
import { queueSweep } from "./queries.js";
import { runSweep } from "./sweep.js";
import { WAKE_TASK_NAME } from "./wake-sql.js";

export function createBackgroundJobs(context) {
  const senders = createSenders(context);
  let runner;

  return {
    /** Call this last: a start that fails afterwards loses the alerts that were claimed. */
    startSenders: senders.start,
    wakeSenders: senders.wake,

    async startRunner() {
      // A job, so that a slow sweep does not delay the start.
      await queueSweep(context.db);
      runner = await startJobRunner(context, {
        taskList: { [WAKE_TASK_NAME]: senders.wake, sweep: () => runSweep(context) },
        crontab: "* * * * * sweep ?max=1",
      });
    },

    async stop() {
      await Promise.all([senders.stop(), runner.stop()]);
    },
  };
}
