import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startSmtpServer } from "../../../dev/smtp-server.js";
import { createLogger } from "../../../server/src/logger.js";
import { createSmtpMailer } from "../../../server/src/mail/smtp-mailer.js";
import { startScriptedSmtp } from "../../support/scripted-smtp.js";
import { waitUntil } from "../../support/wait-until.js";

const ADDRESS = "sanne@example.test";
const SHORT_TIMEOUT_MS = 600;

const smtp = await startScriptedSmtp();
after(() => smtp.stop());

async function sendOneMail(
  smtpUrl,
  { logger = createLogger({ level: "silent" }), timeoutMs } = {},
) {
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: "aflos@example.test", logger, timeoutMs });
  const outcome = await mailer.send({
    to: ADDRESS,
    subject: "Night shift",
    text: "Zeist",
    html: "<p>Zeist",
  });
  mailer.close();
  return outcome;
}

for (const [description, behavior, expectedOutcome] of [
  ["an accepted mail", {}, "sent"],
  ["a 450 for the recipient", { responseCode: 450 }, "deferred"],
  ["a 550 for the recipient", { responseCode: 550 }, "refused"],
]) {
  test(`${description} is ${expectedOutcome}`, async () => {
    smtp.setDefaultBehavior(behavior);
    assert.equal(await sendOneMail(smtp.url), expectedOutcome);
  });
}

test("a stall before the content is deferred", async () => {
  smtp.setDefaultBehavior({ stallAt: "recipient" });
  assert.equal(await sendOneMail(smtp.url, { timeoutMs: SHORT_TIMEOUT_MS }), "deferred");
});

test("a connection that drops after the content is unknown, and is not sent again", async () => {
  smtp.setDefaultBehavior({ stallAt: "data" });
  const expectedCount = smtp.countMailsTo(ADDRESS) + 1;
  const outcome = sendOneMail(smtp.url);
  await waitUntil(() => smtp.countMailsTo(ADDRESS) === expectedCount);

  smtp.dropConnections();

  assert.equal(await outcome, "unknown");
  assert.equal(smtp.countMailsTo(ADDRESS), expectedCount);
});

test("a server that is down is deferred", async () => {
  const stoppedSmtp = await startScriptedSmtp();
  await stoppedSmtp.stop();
  assert.equal(await sendOneMail(stoppedSmtp.url), "deferred");
});

test("a 553 for the sender is deferred, since the operator can correct it", async (t) => {
  const strictSmtp = await startSmtpServer({
    onMailFrom: (_address, _session, answer) =>
      answer(Object.assign(new Error("Unknown sender"), { responseCode: 553 })),
  });
  t.after(() => strictSmtp.stop());
  assert.equal(await sendOneMail(strictSmtp.url), "deferred");
});

test("a refusal is logged without the recipient's address", async () => {
  const logLines = [];
  const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
  smtp.setDefaultBehavior({ responseCode: 550 });

  await sendOneMail(smtp.url, { logger });

  assert.match(logLines.join(), /"responseCode":550/);
  assert.doesNotMatch(logLines.join(), /sanne/);
});
