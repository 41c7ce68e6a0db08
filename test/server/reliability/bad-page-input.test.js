import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_BODY_KILOBYTES } from "@aflos/rules/limits";
import { buildSignUpFields, createPageClient } from "../../support/page-client.js";
import { startTestServer } from "../../support/test-server.js";
import { BAD_PARAMETER_VALUES } from "./bad-values.js";
import { getDataFingerprint } from "./data-fingerprint.js";

const server = await startTestServer();
after(() => server.stop());
const initialFingerprint = await getDataFingerprint(server.db);

const FORMS = {
  "/sign-up": buildSignUpFields({ practiceName: "Praktijk Oudegracht" }),
  "/reset-password": { email: "someone@example.test" },
};
const BAD_FORM_VALUES = [...BAD_PARAMETER_VALUES.map(decodeURIComponent), ["first", "second"]];

for (const [path, fields] of Object.entries(FORMS)) {
  const submitWith = (overrides) =>
    createPageClient(server.url).openAndSubmit(path, { ...fields, ...overrides });

  for (const field of Object.keys(fields)) {
    test(`${path} answers an invalid ${field} with 400 and stores nothing`, async () => {
      for (const value of BAD_FORM_VALUES) {
        assert.equal((await submitWith({ [field]: value })).status, 400);
      }
      assert.deepEqual(await getDataFingerprint(server.db), initialFingerprint);
    });
  }

  test(`${path} answers an oversize form with 413`, async () => {
    assert.equal((await submitWith({ email: "x".repeat(MAX_BODY_KILOBYTES * 1000) })).status, 413);
  });
}
