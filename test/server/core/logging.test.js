import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createLogger } from "../../../server/src/logger.js";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";

const logLines = [];
const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
const server = await startTestServer({ standIns: { logger } });
after(() => server.stop());

function waitForRequestEntry(route) {
  return waitUntil(() =>
    logLines.map((line) => JSON.parse(line)).find((entry) => entry.route === route),
  );
}

test("a request is logged with its route, status and user id", async () => {
  const locum = await server.createLocum();
  await locum.api.get("/account");

  const { method, status, userId } = await waitForRequestEntry("/account");
  assert.deepEqual({ method, status, userId }, { method: "GET", status: 200, userId: locum.id });
});

test("the log holds no password, token, e-mail address or message text", async () => {
  const locum = await server.createLocum();
  const { email, password, token } = locum;
  const message = "A private remark";
  await server.anonymousApi.post("/auth/sign-in", { email, password });
  await respondToVacancy(locum, await publishVacancy(await server.createClient()), { message });
  const { url: calendarUrl } = await locum.api.post("/calendar-link");
  await server.anonymousApi.get(new URL(calendarUrl).pathname);
  await waitForRequestEntry("/calendar/:token/aflos.ics");
  await server.waitForDeliveries();

  const secrets = [email, password, token, message, calendarUrl.split("/").at(-2)];
  assert.deepEqual(
    secrets.filter((secret) => logLines.join("").includes(secret)),
    [],
  );
});

test("a logged database error omits the values of the failing row", async () => {
  const { id, email } = await server.createLocum();
  const error = await server.db
    .execute("UPDATE users SET language = 'xx' WHERE id = $1", [id])
    .catch((cause) => cause);
  assert.ok(error.detail.includes(email));

  logger.error({ err: error });

  assert.equal(logLines.at(-1).includes(email), false);
});
