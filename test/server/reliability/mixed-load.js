import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@aflos/rules/limits";
import { createApiClient } from "../../support/api-client.js";
import { buildVacancyInput } from "../../support/fixtures.js";
import { waitUntil } from "../../support/wait-until.js";

// Stays under the limits on messages a minute and postings a day.
const MAX_CYCLES_PER_PAIR = 100;

/**
 * Each `{ client, locum }` of `pairs` repeats publish, respond, accept and send, alternating
 * between `urls`. A call without an answer, or with a 503, is repeated with the same key.
 */
export function startMixedLoad({ urls, pairs }) {
  const cycles = [];
  let callCount = 0;
  let isStopping = false;

  async function callUntilAcknowledged(user, method, path, body) {
    const headers = { "Idempotency-Key": randomUUID() };
    const answer = await waitUntil(async () => {
      callCount += 1;
      const api = createApiClient(urls[callCount % urls.length], user.token);
      // fetch reports a network failure as a TypeError.
      const result = await api.request(method, path, body, headers).catch((error) => {
        if (!(error instanceof TypeError)) throw error;
      });
      return result?.status === 503 ? undefined : result;
    });
    assert.ok(answer.status < 300, `${method} ${path} gave ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  async function runCycle({ client, locum }, index) {
    const startTime = Date.now() + (index + 1) * DAY_MS;
    const input = buildVacancyInput({
      startAt: new Date(startTime),
      endAt: new Date(startTime + 8 * HOUR_MS),
    });
    const { id: vacancyId } = await callUntilAcknowledged(client, "POST", "/vacancies", input);
    const response = await callUntilAcknowledged(
      locum,
      "POST",
      `/vacancies/${vacancyId}/responses`,
    );
    await callUntilAcknowledged(client, "PATCH", `/responses/${response.id}`, {
      status: "accepted",
    });
    const conversation = await callUntilAcknowledged(locum, "POST", "/conversations", {
      vacancyId,
    });
    const messagesPath = `/conversations/${conversation.id}/messages`;
    const message = await callUntilAcknowledged(locum, "POST", messagesPath, { body: "Thanks." });
    cycles.push({ locum, vacancyId, responseId: response.id, messageId: message.id });
  }

  const workers = Promise.all(
    pairs.map(async (pair) => {
      for (let index = 0; index < MAX_CYCLES_PER_PAIR && !isStopping; index += 1) {
        await runCycle(pair, index);
      }
    }),
  );

  return {
    waitForCycles(cycleCount) {
      const targetCount = cycles.length + cycleCount;
      return Promise.race([
        workers,
        waitUntil(() => cycles.length >= targetCount, { timeoutMs: 60_000 }),
      ]);
    },

    /** Resolves with the ids that each cycle was acknowledged. */
    async stop() {
      isStopping = true;
      await workers;
      return cycles;
    },
  };
}
