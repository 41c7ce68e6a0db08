import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  bookLocum,
  buildVacancyInput,
  publishVacancy,
  respondToVacancy,
} from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import { waitForRowLockWaiters } from "../../support/wait-for-row-locks.js";
import { getSignInStatus } from "../../support/page-client.js";

const server = await startTestServer();
after(() => server.stop());

const deleteAccount = ({ api, password }) => api.request("DELETE", "/account", { password });

async function createPosting() {
  const [client, locum] = [await server.createClient(), await server.createLocum()];
  // Only the mails that are always sent remain.
  for (const { api } of [client, locum]) await api.put("/preferences", { notifyEmail: false });
  return { client, locum, vacancy: await publishVacancy(client) };
}

async function createBooking() {
  const parties = await createPosting();
  return { ...parties, response: await bookLocum(parties) };
}

async function listMailTexts({ email }) {
  await server.waitForDeliveries();
  return server.inbox.listMailsTo(email).map((mail) => mail.text);
}

test("the preview lists a coming booking with the other side's name", async () => {
  const { client, locum, vacancy } = await createBooking();
  const listBookings = async ({ api }) =>
    (await api.get("/account/deletion-preview")).bookings.map((booking) => [
      booking.vacancyId,
      booking.counterpartName,
    ]);
  assert.deepEqual(await listBookings(locum), [[vacancy.id, client.practiceName]]);
  assert.deepEqual(await listBookings(client), [[vacancy.id, locum.displayName]]);
});

test("a wrong password deletes nothing and signs nobody out", async () => {
  const user = await server.createUser();
  assert.equal((await deleteAccount({ ...user, password: "not-the-password" })).status, 400);
  assert.equal((await user.api.get("/account")).email, user.email);
});

test("a deleted account's token and password stop working", async () => {
  const user = await server.createUser();
  await deleteAccount(user);
  assert.equal((await user.api.request("GET", "/account")).status, 401);
  assert.equal(await getSignInStatus(server, user), 401);
});

test("a booked locum's deletion frees the position", async () => {
  const { client, locum, vacancy } = await createBooking();
  await deleteAccount(locum);
  const { status, positionsFilled } = await client.api.get(`/vacancies/${vacancy.id}`);
  assert.deepEqual({ status, positionsFilled }, { status: "open", positionsFilled: 0 });
});

test("a client's deletion releases the locum and closes the posting", async () => {
  const { client, locum } = await createBooking();
  await deleteAccount(client);
  const [{ status, vacancy }] = (await locum.api.get("/responses")).items;
  assert.deepEqual([status, vacancy.status, vacancy.practiceName], ["declined", "closed", null]);
});

for (const [deletedRole, otherRole] of [
  ["locum", "client"],
  ["client", "locum"],
]) {
  test(`a ${deletedRole}'s deletion is mailed to the ${otherRole} of a booking`, async () => {
    const booking = await createBooking();
    await deleteAccount(booking[deletedRole]);
    const mailTexts = await listMailTexts(booking[otherRole]);
    assert.equal(mailTexts.length, 1);
    assert.match(mailTexts[0], /deleted/);
  });
}

test("a deleted locum's messages stay in the thread", async () => {
  const { client, locum, vacancy } = await createBooking();
  const conversation = await locum.api.post("/conversations", { vacancyId: vacancy.id });
  const messagesPath = `/conversations/${conversation.id}/messages`;
  await locum.api.post(messagesPath, { body: "Is there parking?" });
  await deleteAccount(locum);
  assert.ok(
    (await client.api.get(messagesPath)).items.some(({ body }) => body === "Is there parking?"),
  );
});

/** Holds a lock until each request, sent in order, is waiting. Resolves with their statuses. */
async function raceOnLock(lockSql, user, requestSenders) {
  const requests = [];
  await server.db.runTransaction(async (transaction) => {
    await transaction.execute(lockSql, [user.id]);
    for (const sendRequest of requestSenders) {
      requests.push(sendRequest());
      await waitForRowLockWaiters(server.db, requests.length);
    }
  });
  return (await Promise.all(requests)).map(({ status }) => status);
}

function raceOnUserRow(user, requestSenders) {
  return raceOnLock("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user, requestSenders);
}

const publish = (client) => client.api.request("POST", "/vacancies", buildVacancyInput());
const respond = (locum, vacancy) =>
  locum.api.request("POST", `/vacancies/${vacancy.id}/responses`, {});

test("a publication just ahead of the deletion is closed by it", async () => {
  const client = await server.createClient();
  const statuses = await raceOnUserRow(client, [
    () => publish(client),
    () => deleteAccount(client),
  ]);
  assert.deepEqual(statuses, [201, 204]);
  const postings = await server.db.queryRows("SELECT status FROM vacancies WHERE client_id = $1", [
    client.id,
  ]);
  assert.deepEqual(postings, [{ status: "closed" }]);
});

test("a publication just behind the deletion is refused", async () => {
  const client = await server.createClient();
  const statuses = await raceOnUserRow(client, [
    () => deleteAccount(client),
    () => publish(client),
  ]);
  assert.deepEqual(statuses, [204, 401]);
});

test("a publication with an Idempotency-Key does not deadlock with a running deletion", async () => {
  const client = await server.createClient();
  const lockSql = "SELECT FROM access_tokens WHERE user_id = $1 FOR UPDATE";
  const statuses = await raceOnLock(lockSql, client, [
    () => deleteAccount(client),
    () => client.api.request("POST", "/vacancies", buildVacancyInput(), { "Idempotency-Key": "1" }),
  ]);
  assert.deepEqual(statuses, [204, 401]);
});

test("a response just ahead of the deletion is withdrawn by it", async () => {
  const { client, locum, vacancy } = await createPosting();
  await raceOnUserRow(locum, [() => respond(locum, vacancy), () => deleteAccount(locum)]);
  const [response] = (await client.api.get(`/vacancies/${vacancy.id}/responses`)).items;
  assert.equal(response.status, "withdrawn");
});

test("a response just behind the deletion is refused", async () => {
  const { locum, vacancy } = await createPosting();
  const statuses = await raceOnUserRow(locum, [
    () => deleteAccount(locum),
    () => respond(locum, vacancy),
  ]);
  assert.deepEqual(statuses, [204, 401]);
});

for (const [order, expectedStatuses] of [
  [
    ["accept", "delete"],
    [200, 204],
  ],
  [
    ["delete", "accept"],
    [204, 422],
  ],
]) {
  test(`a concurrent ${order.join(" and ")} leave no deleted locum booked`, async () => {
    const { client, locum, vacancy } = await createPosting();
    const { id } = await respondToVacancy(locum, vacancy);
    const senders = {
      accept: () => client.api.request("PATCH", `/responses/${id}`, { status: "accepted" }),
      delete: () => deleteAccount(locum),
    };
    assert.deepEqual(
      await raceOnUserRow(
        locum,
        order.map((name) => senders[name]),
      ),
      expectedStatuses,
    );
    assert.equal((await client.api.get(`/vacancies/${vacancy.id}`)).positionsFilled, 0);
  });
}
