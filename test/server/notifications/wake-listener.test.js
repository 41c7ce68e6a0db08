import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import { createTemporaryDatabase } from "../../../dev/databases.js";
import { openDatabase } from "../../../dev/open-database.js";
import { listenForWakeUps } from "../../../server/src/jobs/wake-listener.js";
import { WAKE_SENDERS_SQL } from "../../../server/src/jobs/wake-sql.js";
import { waitUntil } from "../../support/wait-until.js";

const LISTENERS_SQL = `
  FROM pg_stat_activity
  WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'`;

const database = await createTemporaryDatabase();
const { db } = openDatabase(database.url);
after(async () => {
  await db.close();
  await database.drop();
});

function waitForListenerCount(count) {
  return waitUntil(async () => (await db.execute(`SELECT ${LISTENERS_SQL}`)) === count);
}

/** `ending` resolves with the error that ends the listener. */
function startListener() {
  const abortController = new AbortController();
  const onWake = mock.fn();
  const listening = listenForWakeUps({ db }, { onWake, signal: abortController.signal });
  return {
    onWake,
    abort: () => abortController.abort(),
    ending: listening.catch((error) => error),
  };
}

test("a wake-up reaches the listener", async () => {
  const { onWake, abort } = startListener();
  await waitForListenerCount(1);

  await db.execute(`SELECT ${WAKE_SENDERS_SQL}`);

  assert.equal(await waitUntil(() => onWake.mock.callCount()), 1);
  abort();
  await waitForListenerCount(0);
});

test("a dropped connection ends the listener, so that it can be restarted", async () => {
  const { ending } = startListener();
  await waitForListenerCount(1);
  await db.execute(`SELECT pg_terminate_backend(pid) ${LISTENERS_SQL}`);
  assert.equal((await ending).code, "57P01");
});

test("an abort while connecting ends the listener", async () => {
  const { abort, ending } = startListener();
  abort();
  assert.equal((await ending).name, "AbortError");
});
