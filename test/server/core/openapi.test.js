import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { OPENAPI_FILE, serializeOpenApiDocument } from "../../../dev/openapi-document.js";

test("docs/openapi.json matches the route schemas", () => {
  const isCurrent = readFileSync(OPENAPI_FILE, "utf8") === serializeOpenApiDocument();
  assert.ok(isCurrent, 'docs/openapi.json is out of date; run "npm run openapi"');
});
