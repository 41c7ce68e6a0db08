import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  ACCOUNT_RATE_LIMITS,
  CODE_LIFETIME_MS,
  MAX_ATTEMPTS_PER_CODE,
  VERIFICATION_LIFETIME_MS,
} from "@aflos/rules/limits";
import { createApiClient } from "../../support/api-client.js";
import { publishVacancy } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import {
  buildSignUpFields,
  createPageClient,
  getSignInStatus,
  getWrongCode,
  normalizePage,
  readMailedCode,
} from "../../support/page-client.js";

const server = await startTestServer();
after(() => server.stop());

function submitSignUp(fields) {
  return createPageClient(server.url).openAndSubmit("/sign-up", buildSignUpFields(fields));
}

async function startSignUp(overrides, path = "/sign-up") {
  const browser = createPageClient(server.url);
  const fields = buildSignUpFields(overrides);
  const page = await browser.openAndSubmit(path, fields);
  return { ...fields, browser, page, code: readMailedCode(server.inbox, fields.email) };
}

test("a confirmed sign-up becomes an account with its roles and the page's language", async () => {
  const details = { roles: ["locum", "client"], practiceName: "Praktijk De Wit" };
  const { browser, code, email, password } = await startSignUp(details, "/sign-up?lang=nl");
  await browser.submit({ code });

  const token = (await server.anonymousApi.post("/auth/sign-in", { email, password })).access_token;
  const { roles, practiceName, language } = await createApiClient(server.url, token).get(
    "/account",
  );
  assert.deepEqual({ roles, practiceName, language }, { ...details, language: "nl" });
});

for (const [returnTarget, expectedUrl] of [
  ["app", "aflos://sign-in"],
  ["web", "/app/sign-in"],
  ["elsewhere", "/app/sign-in"],
]) {
  test(`return=${returnTarget} leads back to ${expectedUrl}`, async () => {
    const { browser, code } = await startSignUp({}, `/sign-up?return=${returnTarget}`);
    assert.ok((await browser.submit({ code })).html.includes(`href="${expectedUrl}"`));
  });
}

test("a code may be typed with spaces", async () => {
  const { browser, code } = await startSignUp();
  const page = await browser.submit({ code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });
  assert.match(page.html, /Your account is ready/);
});

test("an unconfirmed sign-up cannot sign in", async () => {
  assert.equal(await getSignInStatus(server, await startSignUp()), 401);
});

test("an unconfirmed sign-up gets no alert", async () => {
  const [{ email }, locum] = [await startSignUp(), await server.createLocum()];
  await publishVacancy(await server.createClient());
  await server.waitForDeliveries();
  assert.equal(server.inbox.listMailsTo(locum.email).length, 1);
  assert.match(server.inbox.listMailsTo(email).at(-1).subject, /^Confirm/);
});

test("a stranger's sign-ups, earlier and later, cannot set the owner's password", async () => {
  const stranger = await startSignUp({ password: "the stranger's password" });
  const owner = await startSignUp({ email: stranger.email });
  const laterAttempt = await startSignUp({ email: stranger.email, password: stranger.password });

  assert.equal((await owner.browser.submit({ code: laterAttempt.code })).status, 400);
  await owner.browser.submit({ code: owner.code });
  await laterAttempt.browser.submit({ code: laterAttempt.code });

  assert.equal(await getSignInStatus(server, owner), 200);
  assert.equal(await getSignInStatus(server, stranger), 401);
});

test("two sign-ups for one address that are confirmed at once give one account", async () => {
  const first = await startSignUp();
  const second = await startSignUp({ email: first.email });
  const pages = await Promise.all(
    [first, second].map(({ browser, code }) => browser.submit({ code })),
  );
  assert.equal(pages.filter(({ html }) => html.includes("Your account is ready")).length, 1);
  assert.ok(pages.every(({ status }) => status < 500));
});

test("the pages do not reveal that an address has an account", async () => {
  const listPages = async ({ browser, page, email, code }) =>
    [page, await browser.submit({ code: getWrongCode(code) })].map((item) =>
      normalizePage(item, email),
    );
  const existing = await startSignUp({ email: (await server.createUser()).email });
  assert.deepEqual(await listPages(existing), await listPages(await startSignUp()));
});

test("an address that has an account is told so by mail, without a code", async () => {
  const { email, code } = await startSignUp({ email: (await server.createUser()).email });
  assert.equal(server.inbox.listMailsTo(email)[0].subject, "You already have an Aflos account");
  assert.equal(code, undefined);
});

test("a code stops working after five wrong attempts", async () => {
  const { browser, code } = await startSignUp();
  for (let count = 0; count < MAX_ATTEMPTS_PER_CODE; count += 1) {
    await browser.submit({ code: getWrongCode(code) });
  }
  assert.match((await browser.submit({ code })).html, /no longer valid/);
});

test("an expired code is refused, and a new one works", async () => {
  const { browser, code, email } = await startSignUp();
  server.clock.advanceBy(CODE_LIFETIME_MS);
  assert.match((await browser.submit({ code })).html, /no longer valid/);

  await browser.submit({ resend: "1" });
  const page = await browser.submit({ code: readMailedCode(server.inbox, email) });
  assert.match(page.html, /Your account is ready/);
});

test("an address gets at most five codes an hour from one IP address", async () => {
  const { browser, email } = await startSignUp();
  const limit = ACCOUNT_RATE_LIMITS.codeRequest.perAccountAndIp;
  for (let count = 1; count < limit; count += 1) await browser.submit({ resend: "1" });
  assert.equal((await browser.submit({ resend: "1" })).status, 429);
  assert.equal(server.inbox.listMailsTo(email).length, limit);
});

test("an invalid form shows every error and keeps what was typed, except the password", async () => {
  const { status, html } = await submitSignUp({
    roles: "client",
    email: "noor@",
    password: "zq7-x",
  });
  assert.equal(status, 400);
  const invalidFields = [...html.matchAll(/class="error" id="(\w+)-note"/g)].map(
    ([, name]) => name,
  );
  assert.deepEqual(invalidFields, ["practiceName", "email", "password"]);
  assert.match(html, /value="Noor de Wit"/);
  assert.doesNotMatch(html, /zq7-x/);
});

test("a sign-up needs a role", async () => {
  assert.match((await submitSignUp({ roles: [] })).html, /Choose at least one role/);
});

for (const password of ["Password", "12345678", "Welkom01!", "aaaaaaaa", "iloveyou"]) {
  test(`the common password ${password} is refused`, async () => {
    assert.match((await submitSignUp({ password })).html, /too easy to guess/);
  });
}

test("a form without its CSRF token sends no mail", async () => {
  const { email } = buildSignUpFields();
  assert.equal((await submitSignUp({ email, csrfToken: "" })).status, 403);
  assert.deepEqual(server.inbox.listMailsTo(email), []);
});

test("malformed cookies do not break the form", async () => {
  const headers = { Cookie: "aflos.session=j:{}; aflos.csrf=j:[1]; aflos.signUp=j:{}" };
  assert.equal((await fetch(`${server.url}/sign-up`, { headers })).status, 200);
});

test("the sweep removes a sign-up that was never confirmed", async () => {
  await startSignUp();
  server.clock.advanceBy(VERIFICATION_LIFETIME_MS);
  await server.runSweep();
  assert.deepEqual(await server.db.queryRows("SELECT display_name FROM unconfirmed_sign_ups"), []);
});
