import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  bookLocum,
  buildVacancyInput,
  publishVacancy,
  respondToVacancy,
} from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";

const RACE_ROUND_COUNT = 10;

const server = await startTestServer();
after(() => server.stop());

const createDualRoleUser = () => server.createUser({ roles: ["locum", "client"] });
const patchAccount = (user, changes) => user.api.request("PATCH", "/account", changes);

for (const [field, typed, expected] of [
  ["bigNumber", "BIG 000.000.001-01", "00000000101"],
  ["bigNumber", "big-nummer: 190 123 456 01", "19012345601"],
  ["bigNumber", " ", null],
  ["phone", "06-12 34 56 78", "0612345678"],
  ["phone", "+31 (0)30 123 45 67", "+31301234567"],
  ["phone", "\u202a+31 6 12345678\u202c", "+31612345678"],
  ["phone", "", null],
  ["displayName", "  Sanne Visser-de Boer ", "Sanne Visser-de Boer"],
]) {
  test(`${field} typed as "${typed}" is stored as ${expected}`, async () => {
    const user = await server.createUser({ bigNumber: "99999999901", phone: "0600000000" });
    await patchAccount(user, { [field]: typed });
    assert.equal((await user.api.get("/account"))[field], expected);
  });
}

for (const [field, value, expectedMessage] of [
  ["bigNumber", "0000000101", "A BIG number has 11 digits."],
  ["phone", "061234567", "Enter a phone number, such as 06 12345678 or +31 6 12345678."],
  ["displayName", " ", "Fill this in."],
  ["displayName", "a".repeat(101), "Use at most 100 characters."],
  ["practiceName", "", "Enter the name of your practice or post."],
  ["roles", [], "Choose at least one role."],
  ["homeLat", 52, "A home location needs both a latitude and a longitude."],
]) {
  test(`an invalid ${field} gives "${expectedMessage}"`, async () => {
    const { body } = await patchAccount(await createDualRoleUser(), { [field]: value });
    assert.deepEqual(body.fields, { [field]: expectedMessage });
  });
}

test("a field that is left out keeps its value", async () => {
  const user = await server.createLocum({ phone: "0612345678" });
  const before = await user.api.get("/account");
  assert.deepEqual(await user.api.patch("/account", { language: "nl" }), {
    ...before,
    language: "nl",
  });
});

test("new coordinates do not keep the name of the old home", async () => {
  const { body } = await patchAccount(await server.createLocum(), { homeLat: 53.2, homeLng: 6.57 });
  assert.equal(body.homeText, null);
});

test("a new client who gives no practice name posts under their own name", async () => {
  const user = await server.createLocum();
  await patchAccount(user, { roles: ["client", "locum"] });
  assert.equal((await publishVacancy(user)).practiceName, user.displayName);
});

test("a locum with a coming booking cannot drop that role", async () => {
  const [client, locum] = [await server.createClient(), await createDualRoleUser()];
  await bookLocum({ client, locum, vacancy: await publishVacancy(client) });
  const { status, body } = await patchAccount(locum, { roles: ["client"] });
  assert.deepEqual([status, body.error], [422, "locum_role_in_use"]);
});

test("a client can drop that role only once its postings are closed", async () => {
  const client = await createDualRoleUser();
  const vacancy = await publishVacancy(client);
  assert.equal((await patchAccount(client, { roles: ["locum"] })).body.error, "client_role_in_use");
  await client.api.patch(`/vacancies/${vacancy.id}`, { status: "closed" });
  assert.deepEqual((await patchAccount(client, { roles: ["locum"] })).body.roles, ["locum"]);
});

test("a booking on a closed posting keeps the client role in use", async () => {
  const [client, locum] = [await createDualRoleUser(), await server.createLocum()];
  const vacancy = await publishVacancy(client);
  await bookLocum({ client, locum, vacancy });
  await client.api.patch(`/vacancies/${vacancy.id}`, { status: "closed" });
  assert.equal((await patchAccount(client, { roles: ["locum"] })).body.error, "client_role_in_use");
});

async function assertExactlyOneSucceeds(requests) {
  const statusClasses = (await Promise.all(requests)).map(({ status }) => Math.floor(status / 100));
  assert.deepEqual(statusClasses.sort(), [2, 4]);
}

test("publishing and dropping the client role exclude each other", async () => {
  for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
    const client = await createDualRoleUser();
    await assertExactlyOneSucceeds([
      client.api.request("POST", "/vacancies", buildVacancyInput()),
      patchAccount(client, { roles: ["locum"] }),
    ]);
  }
});

test("being accepted and dropping the locum role exclude each other", async () => {
  const client = await server.createClient();
  const vacancy = await publishVacancy(client, { positions: RACE_ROUND_COUNT });
  for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
    const locum = await createDualRoleUser();
    const response = await respondToVacancy(locum, vacancy);
    await assertExactlyOneSucceeds([
      client.api.request("PATCH", `/responses/${response.id}`, { status: "accepted" }),
      patchAccount(locum, { roles: ["client"] }),
    ]);
  }
});
