import assert from "node:assert/strict";
import { after, afterEach, describe, test } from "node:test";
import { MAX_BODY_KILOBYTES } from "@aflos/rules/limits";
import { API_ROUTES } from "../../../server/src/api-routes.js";
import { startTestServer } from "../../support/test-server.js";
import {
  BAD_JSON_VALUES,
  BAD_PARAMETER_VALUES,
  IMPOSSIBLE_DATES,
  UNUSUAL_PARAMETER_VALUES,
} from "./bad-values.js";
import { getDataFingerprint } from "./data-fingerprint.js";
import { buildPath, buildRouteSamples, getRouteName } from "./route-samples.js";
import { createScenario } from "./scenario.js";

const PLACEHOLDER = "PLACEHOLDER";
const ISO_DATE = /\d{4}-\d\d-\d\d/;

const server = await startTestServer();
after(() => server.stop());
const scenario = await createScenario(server);
await server.waitForDeliveries();
const initialFingerprint = await getDataFingerprint(server.db);

function listFieldNames(schema) {
  const variants = schema?.options ?? [schema];
  return [...new Set(variants.flatMap((variant) => Object.keys(variant?.shape ?? {})))];
}

function listImpossibleDates(validText = "") {
  if (!ISO_DATE.test(validText)) return [];
  return IMPOSSIBLE_DATES.map((date) => validText.replace(ISO_DATE, date));
}

function assertFieldError({ status, body }, field, value) {
  const description = `${field}=${value.slice(0, 60)} gave ${status} ${JSON.stringify(body)}`;
  assert.equal(status, 400, description);
  assert.equal(typeof body.fields?.[field], "string", description);
}

for (const route of API_ROUTES) {
  const name = getRouteName(route);
  const [callerName] = buildRouteSamples(scenario, scenario.users.locum)[name].allowed;
  const caller = scenario.users[callerName];
  const sample = buildRouteSamples(scenario, caller)[name];

  // Takes text, because some bad values cannot be built by JSON.stringify or URLSearchParams.
  async function sendRaw({
    path = buildPath(route, sample),
    bodyText = JSON.stringify(sample.body),
  }) {
    const response = await fetch(server.url + path, {
      method: route.method.toUpperCase(),
      headers: { Authorization: `Bearer ${caller.token}`, "Content-Type": "application/json" },
      body: bodyText,
    });
    const text = await response.text();
    return { status: response.status, body: response.ok ? text : JSON.parse(text) };
  }

  function sendWithPathValue(overrides, value) {
    const path = buildPath(route, { ...sample, ...overrides });
    return sendRaw({ path: path.replace(PLACEHOLDER, () => value) });
  }

  describe(name, () => {
    afterEach(async () => {
      assert.deepEqual(await getDataFingerprint(server.db), initialFingerprint);
    });

    for (const field of listFieldNames(route.body)) {
      test(`names the body field ${field} when it is invalid`, async () => {
        const template = JSON.stringify({ ...sample.body, [field]: PLACEHOLDER });
        const impossibleDates = listImpossibleDates(JSON.stringify(sample.body[field]));
        for (const value of [...BAD_JSON_VALUES, ...impossibleDates]) {
          const bodyText = template.replace(`"${PLACEHOLDER}"`, () => value);
          assertFieldError(await sendRaw({ bodyText }), field, value);
        }
      });
    }

    for (const field of listFieldNames(route.query)) {
      const query = { ...sample.query, [field]: PLACEHOLDER };

      test(`names the query parameter ${field} when it is invalid`, async () => {
        for (const value of [
          ...BAD_PARAMETER_VALUES,
          ...listImpossibleDates(sample.query?.[field]),
        ]) {
          assertFieldError(await sendWithPathValue({ query }, value), field, value);
        }
      });

      test(`never fails on an unusual ${field}`, async () => {
        for (const value of UNUSUAL_PARAMETER_VALUES) {
          const { status } = await sendWithPathValue({ query }, value);
          assert.ok(status < 500, `${field}=${value} gave ${status}`);
        }
      });
    }

    if (sample.param) {
      test("answers an invalid path parameter with 404", async () => {
        for (const value of BAD_PARAMETER_VALUES) {
          assert.equal((await sendWithPathValue({ param: PLACEHOLDER }, value)).status, 404);
        }
      });

      test("never fails on an unusual path parameter", async () => {
        for (const value of UNUSUAL_PARAMETER_VALUES) {
          const { status } = await sendWithPathValue({ param: PLACEHOLDER }, value);
          assert.ok(status < 500, `${value} gave ${status}`);
        }
      });
    }

    if (route.method !== "get") {
      test("answers a body that is no JSON object with 400", async () => {
        for (const bodyText of ['{"a":', "[]", "null", '"text"']) {
          assert.equal((await sendRaw({ bodyText })).status, 400, bodyText);
        }
      });

      test("answers an oversize body with 413", async () => {
        const bodyText = JSON.stringify({ padding: "x".repeat(MAX_BODY_KILOBYTES * 1000) });
        assert.equal((await sendRaw({ bodyText })).status, 413);
      });
    }
  });
}
