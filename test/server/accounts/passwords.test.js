import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ACCOUNT_RATE_LIMITS } from "@aflos/rules/limits";
import { issueAccessToken } from "../../../server/src/accounts/access-tokens.js";
import { createApiClient } from "../../support/api-client.js";
import { startTestServer } from "../../support/test-server.js";
import {
  createPageClient,
  getSignInStatus,
  getWrongCode,
  NEW_PASSWORD,
  normalizePage,
  readMailedCode,
} from "../../support/page-client.js";

const server = await startTestServer();
after(() => server.stop());

async function startReset(email) {
  const browser = createPageClient(server.url);
  const page = await browser.openAndSubmit("/reset-password", { email });
  return { browser, page, code: readMailedCode(server.inbox, email) };
}

async function resetPassword(email) {
  const { browser, code } = await startReset(email);
  await browser.submit({ code, password: NEW_PASSWORD });
  return { browser, code };
}

function changePassword(user, overrides) {
  const body = { currentPassword: user.password, newPassword: NEW_PASSWORD, ...overrides };
  return user.api.request("PUT", "/account/password", body);
}

async function exhaustPasswordAttempts(user) {
  for (let count = 0; count < ACCOUNT_RATE_LIMITS.wrongPassword.perAccountAndIp; count += 1) {
    await changePassword(user, { currentPassword: "not-the-password" });
  }
}

test("a reset replaces the password", async () => {
  const user = await server.createUser();
  await resetPassword(user.email);
  assert.equal(await getSignInStatus(server, { ...user, password: NEW_PASSWORD }), 200);
  assert.equal(await getSignInStatus(server, user), 401);
});

test("a reset ends every token", async () => {
  const user = await server.createUser();
  await resetPassword(user.email);
  assert.equal((await user.api.request("GET", "/account")).status, 401);
});

test("a reset code works once", async () => {
  const { browser, code } = await resetPassword((await server.createUser()).email);
  const page = await browser.submit({ code, password: "yet another password" });
  assert.match(page.html, /No code is waiting/);
});

test("a wrong reset code changes nothing", async () => {
  const user = await server.createUser();
  const { browser, code } = await startReset(user.email);
  const page = await browser.submit({ code: getWrongCode(code), password: NEW_PASSWORD });
  assert.match(page.html, /This code is not right/);
  assert.equal(await getSignInStatus(server, user), 200);
});

test("a refused new password does not use up the code", async () => {
  const { browser, code } = await startReset((await server.createUser()).email);
  assert.equal((await browser.submit({ code, password: "password" })).status, 400);
  assert.match((await browser.submit({ code, password: NEW_PASSWORD })).html, /Password changed/);
});

test("the reset pages do not reveal that an address has no account", async () => {
  async function listPages(email) {
    const { browser, page, code } = await startReset(email);
    const refusal = await browser.submit({ code: getWrongCode(code), password: NEW_PASSWORD });
    return [page, refusal].map((item) => normalizePage(item, email));
  }
  const { email } = await server.createUser();
  assert.deepEqual(await listPages("nobody@example.test"), await listPages(email));
});

test("a reset lifts the limit on wrong passwords", async () => {
  const user = await server.createUser();
  await exhaustPasswordAttempts(user);
  await resetPassword(user.email);
  assert.equal(await getSignInStatus(server, { ...user, password: NEW_PASSWORD }), 200);
});

test("a password change ends the other tokens and keeps its own", async () => {
  const user = await server.createUser();
  const otherDevice = createApiClient(server.url, await issueAccessToken(server.context, user.id));
  await changePassword(user);
  assert.equal((await user.api.request("GET", "/account")).status, 200);
  assert.equal((await otherDevice.request("GET", "/account")).status, 401);
});

test("a wrong current password is a 400 on its field", async () => {
  const { status, body } = await changePassword(await server.createUser(), {
    currentPassword: "not-the-password",
  });
  assert.deepEqual([status, body.fields], [400, { currentPassword: "This is not your password." }]);
});

test("wrong current passwords are limited like sign-ins", async () => {
  const user = await server.createUser();
  await exhaustPasswordAttempts(user);
  assert.equal((await changePassword(user)).status, 429);
});

test("a password matches however a keyboard encodes its accents", async () => {
  const user = await server.createUser();
  const password = "café aan de dijk";
  await changePassword(user, { newPassword: password.normalize("NFC") });
  assert.equal(
    await getSignInStatus(server, { ...user, password: password.normalize("NFD") }),
    200,
  );
});
