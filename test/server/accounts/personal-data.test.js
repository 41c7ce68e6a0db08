import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { bookLocum, publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import { buildSignUpFields, createPageClient } from "../../support/page-client.js";

const PERSONAL_DETAILS = {
  email: "quirine@example.test",
  displayName: "Quirine Zonneveld",
  practiceName: "Praktijk Zonnewijzer",
  phone: "+31687654321",
  bigNumber: "79054321901",
  homeText: "Zeldzaamlaan 7, Bunnik",
  homeLat: 52.0671234,
  homeLng: 5.1987654,
};
const DEVICE_TOKEN = "device-token-of-quirine";

const server = await startTestServer();
after(() => server.stop());

const roles = ["locum", "client"];
const user = await server.createUser({ ...PERSONAL_DETAILS, roles });
const otherUser = await server.createLocum({
  roles,
  phone: "0611112222",
  bigNumber: "19011112201",
});

async function exerciseEveryFeature() {
  await user.api.put("/device-token", { token: DEVICE_TOKEN, platform: "ios" });
  await user.api.put("/preferences", { notifyPush: true, minRate: 110 });
  await user.api.post("/calendar-link");
  const vacancy = await publishVacancy(otherUser);
  await server.waitForDeliveries();
  await bookLocum({ client: otherUser, locum: user, vacancy });
  await bookLocum({ client: user, locum: otherUser, vacancy: await publishVacancy(user) });

  const { id } = await user.api.post("/conversations", { vacancyId: vacancy.id });
  await user.api.post(`/conversations/${id}/messages`, { body: "Is there parking?" });
  await otherUser.api.post(`/conversations/${id}/messages`, { body: "The gate code is 4711." });
  await user.api.post("/reports", { conversationId: id, reason: "spam" });
  await otherUser.api.post("/reports", {
    conversationId: id,
    reason: "other",
    explanation: "Rude.",
  });
  await user.api.put(`/blocks/${otherUser.id}`);

  const { email, displayName } = user;
  const browser = createPageClient(server.url);
  await browser.openAndSubmit("/reset-password", { email });
  await browser.openAndSubmit("/sign-up", buildSignUpFields({ email, displayName }));
  await server.anonymousApi.request("POST", "/auth/sign-in", { email, password: "mistyped" });
}

let dataExport;
before(async () => {
  await exerciseEveryFeature();
  dataExport = await user.api.get("/account/export");
});

/** Resolves with those of `values` that occur in any table. */
async function findStoredValues(values) {
  const tables = await server.db.queryRows(
    "SELECT relid::regclass::text AS name FROM pg_stat_user_tables",
  );
  const rows = await server.db.queryRows(
    tables.map(({ name }) => `SELECT record::text FROM ${name} AS record`).join(" UNION ALL "),
  );
  return values.filter((value) => rows.some(({ record }) => record.includes(value)));
}

test("the download holds the profile and the wishes", () => {
  assert.deepEqual(dataExport.account, { ...dataExport.account, ...PERSONAL_DETAILS });
  assert.equal(dataExport.preferences.minRate, 110);
});

test("the download holds a record of every feature that was used", () => {
  const emptySections = Object.keys(dataExport).filter(
    (name) => !dataExport[name] || dataExport[name].length === 0,
  );
  assert.deepEqual(emptySections, []);
});

test("the download holds no secret and nothing private of another user", () => {
  const { email, phone, bigNumber, homeText } = otherUser;
  const privateValues = [
    email,
    phone,
    bigNumber,
    homeText,
    "gate code",
    "Rude.",
    "$argon2",
    DEVICE_TOKEN,
  ];
  const json = JSON.stringify(dataExport);
  assert.deepEqual(
    privateValues.filter((value) => json.includes(value)),
    [],
  );
});

test("after a deletion, no table holds the person's details", async () => {
  const values = [...Object.values(PERSONAL_DETAILS), DEVICE_TOKEN, dataExport.account.authSubject];
  assert.deepEqual(await findStoredValues(values), values);
  await user.api.delete("/account", { password: user.password });
  assert.deepEqual(await findStoredValues(values), []);
});

test("the privacy page gives the operator's address", async () => {
  const html = await (await fetch(`${server.url}/privacy`)).text();
  assert.match(html, /Aflos &lt;no-reply@example\.test&gt;/);
});
