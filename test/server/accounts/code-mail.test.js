import assert from "node:assert/strict";
import { after, test } from "node:test";
import { publishVacancy } from "../../support/fixtures.js";
import { buildSignUpFields, createPageClient } from "../../support/page-client.js";
import { startScriptedSmtp } from "../../support/scripted-smtp.js";
import { startTestServer } from "../../support/test-server.js";
import { waitUntil } from "../../support/wait-until.js";

// The mailer has 20 connections for alerts.
const STALLED_ALERT_COUNT = 20;
const QUEUED_ALERT_COUNT = 10;

const smtp = await startScriptedSmtp();
const server = await startTestServer({ environment: { SMTP_URL: smtp.url } });
after(async () => {
  await smtp.stop();
  await server.stop();
});

function signUpWithSmtpBehavior(behavior) {
  const fields = buildSignUpFields();
  smtp.setBehavior(fields.email, behavior);
  return createPageClient(server.url).openAndSubmit("/sign-up", fields);
}

test("a temporary mail failure is reported on the form", async (t) => {
  t.mock.method(server.context.logger, "error", () => {});
  const { status, html } = await signUpWithSmtpBehavior({ responseCode: 451 });
  assert.equal(status, 503);
  assert.match(html, /could not send the e-mail/);
});

test("an address that the mail server refuses is reported on its field", async () => {
  const { status, html } = await signUpWithSmtpBehavior({ responseCode: 550 });
  assert.equal(status, 400);
  assert.match(html, /Check it for typing errors/);
});

test("a code does not wait behind a stalled alert run", async () => {
  const locumCount = STALLED_ALERT_COUNT + QUEUED_ALERT_COUNT;
  await Promise.all(Array.from({ length: locumCount }, () => server.createLocum()));
  smtp.setDefaultBehavior({ stallAt: "data" });
  await publishVacancy(await server.createClient());
  await waitUntil(() => smtp.recipients.length === STALLED_ALERT_COUNT);

  assert.match((await signUpWithSmtpBehavior({})).html, /Check your e-mail/);
  assert.equal(smtp.recipients.length, STALLED_ALERT_COUNT + 1);
});
