import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { startMailInbox } from "../../../dev/mail-inbox.js";
import { openDatabase } from "../../../dev/open-database.js";
import { createVerifiedUser } from "../../../dev/verified-user.js";
import { systemClock } from "../../../server/src/services.js";
import { createApiClient } from "../../support/api-client.js";
import { connectLiveSocket } from "../../support/live-socket.js";
import { startServerProcess } from "../../support/server-process.js";
import { waitUntil } from "../../support/wait-until.js";
import { startMixedLoad } from "./mixed-load.js";

const PAIR_COUNT = 4;
const CYCLES_PER_PHASE = 8;

describe("after a killed process, cut database connections and a mail outage under load", () => {
  const inboxes = [];
  let database;
  let db;
  let survivor;
  let cycles;

  async function createPair() {
    const context = { db, clock: systemClock };
    return {
      client: await createVerifiedUser(context, { roles: ["client"] }),
      locum: await createVerifiedUser(context, { roles: ["locum"] }),
    };
  }

  function cutDatabaseConnections() {
    return db.execute(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
  }

  function countMails({ locum, vacancyId }, headingPattern) {
    const link = new RegExp(`/app/vacancies/${vacancyId}\\b`);
    return inboxes
      .flatMap((inbox) => inbox.listMailsTo(locum.email))
      .filter((mail) => headingPattern.test(mail.text) && link.test(mail.text)).length;
  }

  before(async () => {
    database = await createTemporaryDatabase();
    ({ db } = openDatabase(database.url));
    inboxes.push(await startMailInbox());
    const environment = { DATABASE_URL: database.url, SMTP_URL: inboxes[0].url };
    const servers = await Promise.all([
      startServerProcess(environment),
      startServerProcess(environment),
    ]);
    [survivor] = servers;
    const pairs = await Promise.all(Array.from({ length: PAIR_COUNT }, createPair));

    const load = startMixedLoad({ urls: servers.map((server) => server.url), pairs });
    const phases = [
      () => servers[1].stop("SIGKILL"),
      cutDatabaseConnections,
      () => inboxes[0].stop(),
      cutDatabaseConnections,
      async () => inboxes.push(await startMailInbox({ port: inboxes[0].port })),
    ];
    for (const startPhase of phases) {
      await load.waitForCycles(CYCLES_PER_PHASE);
      await startPhase();
    }
    cycles = await load.stop();

    const findQueuedWork = () => db.queryRow("SELECT FROM deliveries UNION SELECT FROM alert_runs");
    await waitUntil(async () => !(await findQueuedWork()), { timeoutMs: 120_000 });
  });

  after(async () => {
    await survivor.stop();
    await Promise.all([db.close(), inboxes.at(-1).stop()]);
    await database.drop();
  });

  for (const [idName, source] of [
    ["vacancyId", "vacancies"],
    ["responseId", "responses WHERE status = 'accepted'"],
    ["messageId", "messages WHERE kind = 'text'"],
  ]) {
    test(`the stored rows are exactly those with an acknowledged ${idName}`, async () => {
      const rows = await db.queryRows(`SELECT id FROM ${source}`);
      assert.deepEqual(
        rows.map((row) => row.id).sort(),
        cycles.map((cycle) => cycle[idName]).sort(),
      );
    });
  }

  test("every accepted locum has been told", () => {
    assert.deepEqual(
      cycles.filter((cycle) => countMails(cycle, /You are accepted/) === 0),
      [],
    );
  });

  test("no alert has gone out twice", () => {
    assert.equal(Math.max(...cycles.map((cycle) => countMails(cycle, /fits your wishes/))), 1);
  });

  test("the surviving process still pushes live events", async (t) => {
    const [{ locum, vacancyId }] = cycles;
    const api = createApiClient(survivor.url, locum.token);
    const listener = await connectLiveSocket(survivor.url, locum.token);
    t.after(() => listener.socket.close());

    const conversation = await api.post("/conversations", { vacancyId });
    const message = await api.post(`/conversations/${conversation.id}/messages`, { body: "Hello" });

    assert.deepEqual(await listener.waitForEvents(LIVE_EVENTS.messageCreated), [message]);
  });
});
