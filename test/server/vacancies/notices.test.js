import assert from "node:assert/strict";
import { after, before, beforeEach, test } from "node:test";
import { bookLocum, publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

let server;
let client;
let vacancy;
let waitingLocum;

before(async () => (server = await startTestServer()));
after(() => server.stop());
beforeEach(async () => {
  client = await server.createClient();
  vacancy = await publishVacancy(client, { positions: 2 });
  waitingLocum = await server.createLocum();
  await respondToVacancy(waitingLocum, vacancy);
});

function editVacancy(changes) {
  return client.api.patch(`/vacancies/${vacancy.id}`, changes);
}

async function bookAnotherLocum() {
  await bookLocum({ client, vacancy, locum: await server.createLocum() });
}

async function listMailsCausedBy(action) {
  await server.waitForDeliveries();
  const earlierMailCount = server.inbox.mails.length;
  await action();
  await server.waitForDeliveries();
  return server.inbox.mails.slice(earlierMailCount);
}

function assertOnlyWaitingLocumIsMailed(mails, expectedSubject) {
  assert.deepEqual(
    mails.map((mail) => mail.recipient),
    [waitingLocum.email],
  );
  assert.match(mails[0].subject, expectedSubject);
}

test("a higher rate notifies the waiting and the booked responder", async () => {
  await bookAnotherLocum();
  const mails = await listMailsCausedBy(() => editVacancy({ ratePerHour: 150 }));
  assert.equal(mails.length, 2);
});

test("a new explanation notifies nobody", async () => {
  assert.deepEqual(await listMailsCausedBy(() => editVacancy({ explanation: "Gate 2" })), []);
});

test("filling by lowering the positions notifies the waiting responder", async () => {
  await bookAnotherLocum();
  const mails = await listMailsCausedBy(() => editVacancy({ positions: 1 }));
  assertOnlyWaitingLocumIsMailed(mails, /filled/i);
});

test("reopening by raising the positions notifies the responder and alerts nobody", async () => {
  await bookAnotherLocum();
  await editVacancy({ positions: 1 });
  await server.waitForDeliveries();
  await server.createLocum();

  const mails = await listMailsCausedBy(() => editVacancy({ positions: 2 }));

  assertOnlyWaitingLocumIsMailed(mails, /open/i);
});

test("closing notifies the waiting responder and not the booked one", async () => {
  await bookAnotherLocum();
  const mails = await listMailsCausedBy(() => editVacancy({ status: "closed" }));
  assertOnlyWaitingLocumIsMailed(mails, /closed/i);
});
