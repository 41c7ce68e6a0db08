import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "@aflos/rules/limits";
import { isConnectionError } from "../db/connection-errors.js";
import { claimAbandonedDeliveries, LEASE_SECONDS, renewLeases } from "./claim-queries.js";
import { emailChannel } from "./email-channel.js";
import { pushChannel } from "./push-channel.js";
import { storeDeliveryResults } from "./result-queries.js";

const CHANNELS = { email: emailChannel, push: pushChannel };

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// About a week at MAX_RETRY_DELAY_MS.
const MAX_ATTEMPT_COUNT = 2000;
const OUTAGE_PAUSE_MS = SECOND_MS / 2;
const LEASE_RENEWAL_INTERVAL_MS = (LEASE_SECONDS * SECOND_MS) / 4;

// An alert is sent at most once, and a notice at least once.
function shouldRetry({ kind, attemptCount }, outcome) {
  if (attemptCount >= MAX_ATTEMPT_COUNT) return false;
  return outcome === "deferred" || (outcome === "unknown" && kind !== "alert");
}

function toResult(delivery, outcome, now) {
  const { id, attemptCount, vacancies } = delivery;
  if (shouldRetry(delivery, outcome)) {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    return { id, retryAt: new Date(now.getTime() + delayMs) };
  }
  const vacancyIds = vacancies?.map((vacancy) => vacancy.id);
  return { id, result: outcome === "sent" ? "sent" : "failed", vacancyIds };
}

// Waits out a database outage, because a notice whose result is lost would be sent again.
async function storeResults({ db, clock }, results, signal) {
  for (;;) {
    try {
      return await storeDeliveryResults(db, results, clock.now());
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      await sleep(OUTAGE_PAUSE_MS, undefined, { signal });
    }
  }
}

async function runWithLeases({ db, logger }, deliveries, work) {
  const ids = deliveries.map(({ id }) => id);
  const renewalTimer = setInterval(() => {
    renewLeases(db, ids).catch((error) => logger.warn({ err: error }, "cannot renew leases"));
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewalTimer);
  }
}

/** Sends claimed `deliveries` of one lane and stores their results. */
export async function deliverBatch(context, { channel, isAlert, deliveries, signal }) {
  const { isEnabledFor, sendDeliveries } = CHANNELS[channel];
  const isSendable = (delivery) =>
    !delivery.isUserDeleted && delivery.vacancies.length > 0 && isEnabledFor(delivery);
  const sendable = deliveries.filter(isSendable);
  const obsolete = deliveries.filter((delivery) => !isSendable(delivery));

  const outcomes = await runWithLeases(context, deliveries, () =>
    sendDeliveries(context, sendable, signal),
  );

  const now = context.clock.now();
  const results = [
    ...sendable.map((delivery, index) => toResult(delivery, outcomes[index], now)),
    ...obsolete.map(({ id }) => ({ id, vacancyIds: [] })),
  ];
  await storeResults(context, results, signal);
  // During an outage, a large run would otherwise be rendered and refused at full speed.
  if (isAlert && results.every((result) => result.retryAt)) await sleep(OUTAGE_PAUSE_MS);
}

/** Resolves with the number of deliveries that a killed process was sending. */
export async function recoverAbandonedDeliveries({ db, clock }) {
  const deliveries = await claimAbandonedDeliveries(db);
  const now = clock.now();
  const results = deliveries.map((delivery) => toResult(delivery, "unknown", now));
  await storeDeliveryResults(db, results, now);
  return deliveries.length;
}
