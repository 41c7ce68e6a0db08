import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ACCOUNT_RATE_LIMITS, DAY_MS } from "@aflos/rules/limits";
import { TOKEN_LIFETIME_MS } from "../../../server/src/accounts/access-tokens.js";
import { consumeAttempt } from "../../../server/src/accounts/rate-limits.js";
import { createApiClient } from "../../support/api-client.js";
import { startServerProcess } from "../../support/server-process.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer({ environment: { TRUST_PROXY: "1" } });
after(() => server.stop());

const { perAccountAndIp, perAccount, perIp } = ACCOUNT_RATE_LIMITS.wrongPassword;

// The addresses are from the ranges for documentation; they appear only in a header.
function signIn({ email, password }, ip = "192.0.2.1") {
  const headers = { "X-Forwarded-For": ip };
  return server.anonymousApi.request("POST", "/auth/sign-in", { email, password }, headers);
}

async function recordWrongPasswords(count, getRequester) {
  for (let index = 0; index < count; index += 1) {
    await consumeAttempt(server.context, "wrongPassword", getRequester(index));
  }
}

async function getAccountStatus(api) {
  return (await api.request("GET", "/account")).status;
}

test("spaces and letter case in the address lead to the same account", async () => {
  const user = await server.createUser({ email: "name@example.test" });
  const { body } = await signIn({ ...user, email: " Name@Example.test " });
  const account = await createApiClient(server.url, body.access_token).get("/account");
  assert.equal(account.id, user.id);
});

test("sign-in takes the form that an OAuth client posts", async () => {
  const { email, password } = await server.createUser();
  const body = new URLSearchParams({ grant_type: "password", client_id: "aflos", email, password });
  const response = await fetch(`${server.url}/auth/sign-in`, { method: "POST", body });
  assert.equal((await response.json()).token_type, "Bearer");
});

test("a wrong password and an unknown address get the same 401", async () => {
  const user = await server.createUser();
  const wrongPassword = await signIn({ ...user, password: "not-the-password" });
  const unknownAddress = await signIn({ ...user, email: "nobody@example.test" });
  assert.deepEqual([wrongPassword.status, unknownAddress.status], [401, 401]);
  assert.deepEqual(unknownAddress.body, wrongPassword.body);
});

test("a suspended account cannot sign in", async () => {
  const user = await server.createUser();
  await server.db.execute("UPDATE users SET suspended_at = created_at WHERE id = $1", [user.id]);
  const { status, body } = await signIn(user);
  assert.deepEqual([status, body.error], [403, "account_suspended"]);
});

test("of concurrent wrong passwords, only ten are checked", async () => {
  const user = { ...(await server.createUser()), password: "not-the-password" };
  const results = await Promise.all(Array.from({ length: 15 }, () => signIn(user)));
  const statuses = results.map(({ status }) => status).sort();
  assert.deepEqual(statuses, [...Array(10).fill(401), ...Array(5).fill(429)]);
});

test("after ten wrong passwords the right one gets a 429 that says how long to wait", async () => {
  const user = await server.createUser();
  await recordWrongPasswords(perAccountAndIp, () => ({ email: user.email, ip: "192.0.2.2" }));
  const { status, headers, body } = await signIn(user, "192.0.2.2");
  assert.equal(status, 429);
  assert.ok(Number(headers.get("Retry-After")) > 800);
  assert.equal(body.message, "Too many attempts. Try again in 15 minutes.");
});

test("a stranger's wrong passwords do not lock the owner out", async () => {
  const user = await server.createUser();
  await recordWrongPasswords(perAccountAndIp, () => ({ email: user.email, ip: "192.0.2.3" }));
  assert.equal((await signIn(user, "192.0.2.4")).status, 200);
});

test("right passwords do not count towards the limit", async () => {
  const user = await server.createUser();
  await recordWrongPasswords(perAccountAndIp - 1, () => ({ email: user.email, ip: "192.0.2.5" }));
  await signIn(user, "192.0.2.5");
  assert.equal((await signIn(user, "192.0.2.5")).status, 200);
});

test("one account is limited across IP addresses", async () => {
  const user = await server.createUser();
  const { email } = user;
  await recordWrongPasswords(perAccount, (index) => ({ email, ip: `198.51.100.${index}` }));
  assert.equal((await signIn(user, "192.0.2.6")).status, 429);
});

test("one IPv6 network is limited across accounts", async () => {
  await recordWrongPasswords(perIp, (index) => ({
    email: `user-${index}@example.test`,
    ip: `2001:db8::${index}`,
  }));
  assert.equal((await signIn(await server.createUser(), "2001:db8::ffff")).status, 429);
});

test("the limit also holds in another server process", async (t) => {
  const { databaseUrl, smtpUrl } = server.context.settings;
  const otherProcess = await startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl });
  t.after(() => otherProcess.stop());
  const { email, password } = await server.createUser();
  await recordWrongPasswords(perAccountAndIp, () => ({ email, ip: "127.0.0.1" }));

  const otherApi = createApiClient(otherProcess.url);
  assert.equal((await otherApi.request("POST", "/auth/sign-in", { email, password })).status, 429);
});

test("sign-out ends only its own token", async () => {
  const user = await server.createUser();
  const secondDevice = createApiClient(server.url, (await signIn(user)).body.access_token);
  await user.api.post("/auth/sign-out");
  assert.equal(await getAccountStatus(user.api), 401);
  assert.equal(await getAccountStatus(secondDevice), 200);
});

test("a token in regular use outlives one that is not used", async () => {
  const [regularUser, absentUser] = [await server.createUser(), await server.createUser()];
  server.clock.advanceBy(TOKEN_LIFETIME_MS - DAY_MS);
  await regularUser.api.get("/account");
  server.clock.advanceBy(2 * DAY_MS);
  assert.equal(await getAccountStatus(regularUser.api), 200);
  assert.equal(await getAccountStatus(absentUser.api), 401);
});
