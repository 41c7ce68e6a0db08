import assert from "node:assert/strict";
import { test } from "node:test";
import { emailSchema } from "@aflos/rules/schemas/accounts";
import fc from "fast-check";
import { simpleParser } from "mailparser";
import { composeMessage } from "../../../server/src/mail/compose-message.js";

const MAIL = {
  from: "Aflos <aflos@example.test>",
  to: "sanne@example.test",
  subject: "Night shift",
  text: "Zeist",
  html: "<p>Zeist",
};
const SEED = 20270108;
const MAX_LINE_LENGTH = 78;

function composeAndParse(overrides) {
  return simpleParser(composeMessage({ ...MAIL, ...overrides }).raw);
}

test("a parser reads back any subject, text and HTML", () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme", size: "medium" }), async (generatedText) => {
      const content = `A${generatedText}Z`;
      const mail = await composeAndParse({ subject: content, text: content, html: content });
      assert.deepEqual([mail.subject, mail.text, mail.html], [content, content, content]);
    }),
    { seed: SEED, numRuns: 50, examples: [[" =?utf-8?B?QQ==?= "], ["--aflos-part--"]] },
  ));

test("every address that sign-up admits is the envelope's recipient", () => {
  const addressArbitrary = fc
    .stringMatching(/^[a0_'+.-]{1,5}@[a0.-]{1,5}\.nl$/)
    .filter((address) => emailSchema.safeParse(address).success);
  fc.assert(
    fc.property(addressArbitrary, (to) =>
      assert.equal(composeMessage({ ...MAIL, to }).envelope.to, to),
    ),
    { seed: SEED, numRuns: 500 },
  );
});

test("a line break in the subject starts no header", async () => {
  const mail = await composeAndParse({ subject: "Zeist\r\nBcc: other@example.test" });
  assert.deepEqual([mail.subject, mail.bcc], ["Zeist Bcc: other@example.test", undefined]);
});

test("a sender's name keeps its comma and accent", async () => {
  const mail = await composeAndParse({ from: '"Aflos, coördinatie" <aflos@example.test>' });
  assert.deepEqual(mail.from.value, [
    { name: "Aflos, coördinatie", address: "aflos@example.test" },
  ]);
});

test("a long subject and body are folded into short lines", () => {
  const content = "€135 🌙 ".repeat(200);
  const { raw } = composeMessage({ ...MAIL, subject: content, html: content });
  assert.ok(raw.split("\r\n").every((line) => line.length <= MAX_LINE_LENGTH));
});
