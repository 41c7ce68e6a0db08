import { createSenders } from "../notifications/senders.js";
import { startJobRunner } from "./job-runner.js";
import { runSweep } from "./sweep.js";
import { WAKE_TASK_NAME } from "./wake-sql.js";

export function createBackgroundJobs(context) {
  const senders = createSenders(context);
  let runner;

  return {
    wakeSenders: senders.wake,

    async start() {
      await runSweep(context);
      await senders.start();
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
