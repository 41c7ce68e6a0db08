import { SECOND_MS } from "@aflos/rules/limits";
import { ANDROID_CHANNEL_ID, APP_BUNDLE_ID } from "@aflos/rules/push";
import { z } from "zod";

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

// Gorush passes on Apple's reason or Google's sentence as text.
const OUTCOME_BY_ERROR = [
  [/Unregistered|ExpiredToken|not.?registered|entity was not found/i, "unregistered"],
  [/BadDeviceToken|DeviceTokenNotForTopic|not a valid FCM registration token/i, "refused"],
  [
    /TooManyRequests|Unavailable|Shutdown|max capacity|connection refused|no such host/i,
    "deferred",
  ],
];

const answerSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ type: z.string(), notif_id: z.string(), error: z.string() })),
});

// With the same collapse id or tag, a repeated notice replaces the first on the device.
const PLATFORM_FIELDS = {
  ios: ({ deliveryId, data }) => ({
    platform: 1,
    topic: APP_BUNDLE_ID,
    push_type: "alert",
    collapse_id: deliveryId,
    // expo-notifications reads an iOS payload's data from its top-level `body`.
    data: { body: data },
  }),
  android: ({ deliveryId, data }) => ({
    platform: 2,
    android: { notification: { channel_id: ANDROID_CHANNEL_ID, tag: deliveryId } },
    data,
  }),
};

// One token per notification: notif_id then identifies a failure, also when tokens are masked.
function toNotification(push, index) {
  return {
    notif_id: String(index),
    tokens: [push.token],
    title: push.title,
    message: push.body,
    priority: "high",
    sound: "default",
    ...PLATFORM_FIELDS[push.platform](push),
  };
}

// One platform per request: only `counts` reveals that the gateway skipped a disabled platform.
function splitIntoRequests(pushes) {
  return Object.keys(PLATFORM_FIELDS).flatMap((platform) => {
    const remaining = pushes.filter((push) => push.platform === platform);
    const requests = [];
    while (remaining.length > 0) requests.push(remaining.splice(0, MAX_NOTIFICATIONS_PER_REQUEST));
    return requests;
  });
}

function classifyPushError(error) {
  return OUTCOME_BY_ERROR.find(([pattern]) => pattern.test(error))?.[1] ?? "unknown";
}

function classifyRequestError({ status, cause }) {
  if (status) return status < 500 || status === 503 ? "deferred" : "unknown";
  const { syscall, code } = cause?.errors?.[0] ?? cause ?? {};
  const hasNeverConnected =
    ["connect", "getaddrinfo"].includes(syscall) || /CONNECT_TIMEOUT|CERT/.test(code);
  return hasNeverConnected ? "deferred" : "unknown";
}

/** The PushSender for a Gorush gateway. A password in `gatewayUrl` is sent as its bearer token. */
export function createGorushSender({ gatewayUrl, logger, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const { origin, pathname, password } = new URL(`${gatewayUrl}/api/push`);
  const headers = {
    "Content-Type": "application/json",
    ...(password && { Authorization: `Bearer ${decodeURIComponent(password)}` }),
  };

  async function postPushes(pushes, signal) {
    const body = JSON.stringify({ notifications: pushes.map(toNotification) });
    const response = await fetch(origin + pathname, { method: "POST", headers, body, signal });
    const { ok, status } = response;
    const text = await response.text();
    if (!ok) throw Object.assign(new Error(`The gateway answered ${status}`), { status });
    return answerSchema.parse(JSON.parse(text));
  }

  function readOutcomes(pushes, { counts, logs }) {
    const { platform } = pushes[0];
    if (counts < pushes.length) {
      logger.warn({ platform }, "push gateway has this platform disabled");
      return pushes.map(() => "refused");
    }
    const outcomes = pushes.map(() => "sent");
    for (const log of logs.filter(({ type }) => type === "failed-push")) {
      const outcome = classifyPushError(log.error);
      outcomes[log.notif_id] = outcome;
      const reason = log.error.replaceAll(pushes[log.notif_id].token, "[token]");
      logger.warn({ platform, outcome, reason }, "push not sent");
    }
    return outcomes;
  }

  async function sendRequest(pushes, signal) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const requestSignal = AbortSignal.any([timeout.signal, signal].filter(Boolean));
      return readOutcomes(pushes, await postPushes(pushes, requestSignal));
    } catch (error) {
      const outcome = classifyRequestError(error);
      logger.warn({ err: error.cause ?? error, outcome }, "push gateway request failed");
      return pushes.map(() => outcome);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /**
     * Takes `{ deliveryId, token, platform, title, body, data }` objects and never rejects.
     * Resolves with an outcome for each: those of the mailer, or "unregistered" for a dead token.
     */
    async send(pushes, { signal } = {}) {
      const outcomeByPush = new Map();
      await Promise.all(
        splitIntoRequests(pushes).map(async (requestPushes) => {
          const outcomes = await sendRequest(requestPushes, signal);
          requestPushes.forEach((push, index) => outcomeByPush.set(push, outcomes[index]));
        }),
      );
      return pushes.map((push) => outcomeByPush.get(push));
    },
  };
}
