import { createHmac } from "node:crypto";
import { ACCOUNT_RATE_LIMITS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@aflos/rules/limits";
import ipaddr from "ipaddr.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../http/api-error.js";

/** An IPv6 subscriber holds a whole /64 network, so that counts as one address. */
function getSubscriberAddress(ip) {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
}

function listCounters({ db, settings }, action, { email, ip }) {
  const limits = ACCOUNT_RATE_LIMITS[action];
  const address = getSubscriberAddress(ip);
  // Narrowest first: an attempt that one counter refuses does not reach the wider ones.
  const subjectByScope = {
    perAccountAndIp: `${email} ${address}`,
    perIp: address,
    perAccount: email,
  };
  return Object.entries(subjectByScope).map(([scope, subject]) => ({
    scope,
    // Hashed, so that the table holds no e-mail or IP address.
    key: createHmac("sha256", settings.secret).update(`rate-limit ${subject}`).digest("base64url"),
    limiter: new RateLimiterPostgres({
      storeClient: db.pool,
      storeType: "pool",
      tableName: "account_rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: `${action}:${scope}`,
      points: limits[scope],
      duration: limits.windowMs / SECOND_MS,
    }),
  }));
}

function createRateLimitError({ msBeforeNext }) {
  const waitMs = Math.max(msBeforeNext, SECOND_MS);
  const [context, unitMs] = waitMs > HOUR_MS ? ["hours", HOUR_MS] : ["minutes", MINUTE_MS];
  return new ApiError(429, "too_many_attempts", {
    params: { context, count: Math.ceil(waitMs / unitMs) },
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}

function refundCounters(counters) {
  return Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

/**
 * Counts one `action`, a key of ACCOUNT_RATE_LIMITS, by `requester`, which is `{ email, ip }`.
 * Throws a 429 past a limit. Resolves with a function that takes the attempt back: counting
 * before a secret is checked, and refunding a right one, also limits concurrent guesses.
 */
export async function consumeAttempt(context, action, requester) {
  const consumedCounters = [];
  try {
    for (const counter of listCounters(context, action, requester)) {
      consumedCounters.push(counter);
      await counter.limiter.consume(counter.key);
    }
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    await refundCounters(consumedCounters);
    throw createRateLimitError(rejection);
  }
  return () => refundCounters(consumedCounters);
}

/** Resets the counters of `action` that concern the account of `requester`. */
export async function clearAccountAttempts(context, action, requester) {
  for (const { scope, limiter, key } of listCounters(context, action, requester)) {
    if (scope !== "perIp") await limiter.delete(key);
  }
}
