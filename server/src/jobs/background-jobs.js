import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "@aflos/rules/limits";
import { createSenders } from "../notifications/senders.js";
import { runSweep } from "./sweep.js";
import { listenForWakeUps } from "./wake-listener.js";

async function repeatUntilAborted({ name, delayMs, run }, { logger, signal }) {
  while (!signal.aborted) {
    try {
      await run();
    } catch (error) {
      if (!signal.aborted) logger.warn({ err: error, job: name }, "background job failed");
    }
    // Rejects only on abort, which ends the loop.
    await sleep(delayMs, undefined, { signal }).catch(() => {});
  }
}

export function createBackgroundJobs(context) {
  const senders = createSenders(context);
  const abortController = new AbortController();
  const { signal } = abortController;
  const jobs = [
    {
      name: "listen",
      delayMs: SECOND_MS,
      run: () => listenForWakeUps(context, { onWake: senders.wake, signal }),
    },
    // Finds retries, delayed notices, missed wake-ups and what a killed process left.
    { name: "poll", delayMs: SECOND_MS, run: senders.wake },
    { name: "sweep", delayMs: MINUTE_MS, run: () => runSweep(context) },
  ];
  let runningJobs = [];

  return {
    wakeSenders: senders.wake,

    /** Call this last: a start that fails afterwards loses the alerts that were claimed. */
    start() {
      runningJobs = jobs.map((job) => repeatUntilAborted(job, { logger: context.logger, signal }));
    },

    async stop() {
      abortController.abort();
      await Promise.all([senders.stop(), ...runningJobs]);
    },
  };
}
