import assert from "node:assert/strict";
import { after, test } from "node:test";
import { RESPONSE_STATUSES } from "@aflos/rules/enums";
import { LOCUM_LOGIN } from "../../../dev/seed/people.js";
import { seedMarketplaceOnce } from "../../../dev/seed/seed-marketplace.js";
import { TEST_PASSWORD } from "../../../dev/verified-user.js";
import { createApiClient } from "../../support/api-client.js";
import { startTestServer } from "../../support/test-server.js";

const server = await startTestServer();
after(() => server.stop());
await seedMarketplaceOnce(server.context);

test("the seeded locum login has responses in every status", async () => {
  const credentials = { email: LOCUM_LOGIN.email, password: TEST_PASSWORD };
  const { access_token: token } = await server.anonymousApi.post("/auth/sign-in", credentials);

  const { items } = await createApiClient(server.url, token).get("/responses");

  assert.deepEqual(new Set(items.map(({ status }) => status)), new Set(RESPONSE_STATUSES));
});

test("seeding again adds no vacancy", async () => {
  const vacancyCount = await server.db.execute("SELECT FROM vacancies");
  await seedMarketplaceOnce(server.context);
  assert.equal(await server.db.execute("SELECT FROM vacancies"), vacancyCount);
});
