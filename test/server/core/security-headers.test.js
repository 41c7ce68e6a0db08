import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { findFreePort } from "../../support/free-port.js";
import { startTestServer } from "../../support/test-server.js";

let server, port;

before(async () => {
  port = await findFreePort();
  const environment = { PORT: String(port), PUBLIC_URL: "https://aflos.example.test" };
  server = await startTestServer({ environment });
});
after(() => server.stop());

async function fetchHeaders(path) {
  return (await fetch(`http://127.0.0.1:${port}${path}`, { method: "HEAD" })).headers;
}

for (const path of ["/health", "/sign-up"]) {
  test(`${path} forbids content sniffing and plain HTTP`, async () => {
    const headers = await fetchHeaders(path);
    assert.equal(headers.get("X-Content-Type-Options"), "nosniff");
    assert.match(headers.get("Strict-Transport-Security"), /max-age/);
  });
}

for (const path of ["/sign-up", "/app/feed"]) {
  test(`${path} has a content security policy`, async () => {
    const headers = await fetchHeaders(path);
    assert.match(headers.get("Content-Security-Policy"), /frame-ancestors 'self'/);
  });
}
