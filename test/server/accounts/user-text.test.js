import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import * as fc from "fast-check";
import { publishVacancy, respondToVacancy } from "../../support/fixtures.js";
import { MARKUP_TEXT } from "../../support/markup-text.js";
import { startTestServer } from "../../support/test-server.js";
import { buildSignUpFields, createPageClient, readMailedCode } from "../../support/page-client.js";

const server = await startTestServer();
after(() => server.stop());

const client = await server.createClient({ practiceName: `Practice ${MARKUP_TEXT}` });
const locum = await server.createLocum({ displayName: `Name ${MARKUP_TEXT}` });
const explanation = `Explanation ${MARKUP_TEXT}`;

let calendarLines;
before(async () => {
  const vacancy = await publishVacancy(client, { explanation, locationText: MARKUP_TEXT });
  await server.waitForDeliveries();
  const response = await respondToVacancy(locum, vacancy, { message: MARKUP_TEXT });
  await server.waitForDeliveries();
  await client.api.patch(`/responses/${response.id}`, { status: "accepted" });
  await server.waitForDeliveries();
  const calendar = await locum.api.get(`/responses/${response.id}/booking.ics`);
  calendarLines = calendar.replaceAll("\r\n ", "").split(/[\r\n]+/);
});

const CHARACTER_BY_ENTITY = { amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'" };

function decodeEntities(html) {
  return html.replace(/&(amp|lt|gt|quot|#39);/g, (_entity, name) => CHARACTER_BY_ENTITY[name]);
}

function assertShownAsText(html, expectedText) {
  assert.ok(!html.includes("<u>"), "the typed markup became an element");
  assert.ok(decodeEntities(html).includes(expectedText), "the typed text is missing or changed");
}

function getCalendarValue(property) {
  const line = calendarLines.find((item) => item.startsWith(`${property}:`));
  return line.replace(/\\(.)/g, (_escape, character) => (character === "n" ? "\n" : character));
}

test("a refused form shows a name as typed", async () => {
  const fields = buildSignUpFields({ displayName: MARKUP_TEXT, password: "" });
  const { html } = await createPageClient(server.url).openAndSubmit("/sign-up", fields);
  assertShownAsText(/name="displayName" value="([^"]*)"/.exec(html)[1], MARKUP_TEXT);
});

test("the welcome page shows a name as typed", async () => {
  const browser = createPageClient(server.url);
  const fields = buildSignUpFields({ displayName: MARKUP_TEXT });
  await browser.openAndSubmit("/sign-up", fields);
  const { html } = await browser.submit({ code: readMailedCode(server.inbox, fields.email) });
  assertShownAsText(html, `Welcome, ${MARKUP_TEXT}`);
});

for (const [description, recipient, expectedText] of [
  ["an alert shows the practice name", locum, client.practiceName],
  ["a response notice shows the locum's name", client, locum.displayName],
]) {
  test(`${description} as typed`, () => {
    const [mail] = server.inbox.listMailsTo(recipient.email);
    assert.ok(mail.text.includes(expectedText));
    assertShownAsText(mail.html, expectedText);
  });
}

test("a line break adds no mail header", () => {
  const headerNames = server.inbox.mails.flatMap((mail) => [...mail.headers.keys()]);
  assert.ok(headerNames.includes("subject"));
  assert.ok(!headerNames.includes("x-typed"));
});

test("a calendar event shows the practice name and explanation as typed", () => {
  assert.ok(getCalendarValue("SUMMARY").includes(client.practiceName));
  assert.ok(getCalendarValue("DESCRIPTION").includes(explanation));
});

test("a line break adds no calendar property", () => {
  assert.deepEqual(
    calendarLines.filter((line) => line.startsWith("X-Typed")),
    [],
  );
});

test("no generated form input causes a server error", async () => {
  const value = fc.oneof(
    fc.string({ unit: "binary", maxLength: 300 }),
    fc.array(fc.string(), { maxLength: 3 }),
    fc.constantFrom("\0", "locum", "client", "123456", "x".repeat(200_000)),
  );
  const names = [...Object.keys(buildSignUpFields()), "practiceName", "code", "csrfToken"];
  const overrides = fc.dictionary(fc.constantFrom(...names), value, { minKeys: 1, maxKeys: 3 });
  const paths = fc.constantFrom("/sign-up", "/reset-password");

  const property = fc.asyncProperty(paths, overrides, async (path, fields) => {
    const browser = createPageClient(server.url);
    const firstPage = await browser.openAndSubmit(path, buildSignUpFields(fields));
    const secondPage = await browser.submit(fields);
    return firstPage.status < 500 && secondPage.status < 500;
  });
  await fc.assert(property, { seed: 8, numRuns: 40 });
});
