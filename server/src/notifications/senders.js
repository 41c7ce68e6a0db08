import { setMaxListeners } from "node:events";
import { SECOND_MS } from "@aflos/rules/limits";
import { createConsumer } from "../jobs/consumer.js";
import { PRIORITY_CONNECTION_COUNT } from "../mail/smtp-mailer.js";
import { expandNextSegment } from "./alert-run-queries.js";
import { claimDeliveries, listDueQueues } from "./claim-queries.js";
import { deliverBatch, recoverAbandonedDeliveries } from "./deliver-batch.js";
import { expandMessageNotices } from "./message-notice-queries.js";

const DRAIN_TIMEOUT_MS = 3 * SECOND_MS;

// Each lane has its own workers, so none waits for another. A killed process loses at most
// batchSize × concurrency alerts per lane.
const LANES = {
  email_alerts: { channel: "email", isAlert: true, batchSize: 10, concurrency: 3 },
  push_alerts: { channel: "push", isAlert: true, batchSize: 50, concurrency: 2 },
  // One priority connection stays free for codes.
  email_notices: {
    channel: "email",
    isAlert: false,
    batchSize: 1,
    concurrency: PRIORITY_CONNECTION_COUNT - 1,
  },
  push_notices: { channel: "push", isAlert: false, batchSize: 20, concurrency: 2 },
};

function defineQueues(context, signal) {
  const { db, clock } = context;
  const laneQueues = Object.entries(LANES).map(([name, lane]) => ({
    name,
    concurrency: lane.concurrency,
    async claimWork() {
      const deliveries = await claimDeliveries(db, lane, clock.now());
      return deliveries.length > 0 && deliveries;
    },
    processWork: (deliveries) => deliverBatch(context, { ...lane, deliveries, signal }),
  }));
  return [
    ...laneQueues,
    {
      name: "alert_runs",
      concurrency: 2,
      claimWork: () =>
        expandNextSegment(db, { hasPush: Boolean(context.pushSender), now: clock.now() }),
    },
    { name: "message_notices", claimWork: () => expandMessageNotices(db, clock.now()) },
    { name: "abandoned_deliveries", claimWork: () => recoverAbandonedDeliveries(context) },
  ];
}

export function createSenders(context) {
  const { db, clock, logger } = context;
  const abortController = new AbortController();
  setMaxListeners(Infinity, abortController.signal);
  const consumers = new Map(
    defineQueues(context, abortController.signal).map((queue) => [
      queue.name,
      createConsumer(queue, logger.child({ queue: queue.name })),
    ]),
  );

  return {
    /** Starts the consumers whose queue has work. Never rejects. */
    async wake() {
      try {
        for (const name of await listDueQueues(db, clock.now())) consumers.get(name).wake();
      } catch (error) {
        logger.warn({ err: error }, "cannot read the notification queues");
      }
    },

    /** Claims nothing more, and aborts the sends that outlast DRAIN_TIMEOUT_MS. */
    async stop() {
      const drainTimer = setTimeout(() => abortController.abort(), DRAIN_TIMEOUT_MS);
      await Promise.all([...consumers.values()].map((consumer) => consumer.stop()));
      clearTimeout(drainTimer);
    },
  };
}
