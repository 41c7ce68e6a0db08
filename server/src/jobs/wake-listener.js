import { once } from "node:events";
import pg from "pg";
import { WAKE_CHANNEL } from "./wake-sql.js";

/** Calls `onWake` for each WAKE_SENDERS_SQL. Rejects when the connection drops or `signal` aborts. */
export async function listenForWakeUps({ db }, { onWake, signal }) {
  const client = new pg.Client(db.pool.options);
  client.on("notification", onWake);
  // `once` reports the first error; a dropped connection can emit another.
  client.on("error", () => {});
  try {
    await Promise.all([
      once(client, "end", { signal }),
      client.connect().then(() => client.query(`LISTEN ${WAKE_CHANNEL}`)),
    ]);
  } finally {
    await client.end();
  }
}
