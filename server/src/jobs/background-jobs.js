import { startJobRunner } from "./job-runner.js";
import { runSweep } from "./sweep.js";

export function createBackgroundJobs(context) {
  let runner;

  return {
    async start() {
      await runSweep(context);
      runner = await startJobRunner(context, {
        taskList: { sweep: () => runSweep(context) },
        crontab: "* * * * * sweep ?max=1",
      });
    },

    async stop() {
      await runner.stop();
    },
  };
}
