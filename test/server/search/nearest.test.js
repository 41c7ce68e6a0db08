import assert from "node:assert/strict";
import { after, test } from "node:test";
import { publishVacancy, UTRECHT_HOME } from "../../support/fixtures.js";
import { startTestServer } from "../../support/test-server.js";
import { fetchResults } from "./search-support.js";

const KM_PER_DEGREE = 111.195;
const DISTANCES_KM = [0, 3, 3, 10, 10, 11, 13, 60, 61, 61, 150];

const server = await startTestServer();
after(() => server.stop());

test("paging by nearest crosses dense and empty distance ranges without a gap", async () => {
  const [client, locum] = [await server.createClient(), await server.createLocum()];
  const { homeLat, homeLng } = UTRECHT_HOME;
  for (const distanceKm of DISTANCES_KM.toReversed()) {
    await publishVacancy(client, { lat: homeLat + distanceKm / KM_PER_DEGREE, lng: homeLng });
  }

  const vacancies = await fetchResults(locum, { sort: "nearest", limit: 2 });

  assert.deepEqual(
    vacancies.map((vacancy) => vacancy.distanceKm),
    DISTANCES_KM,
  );
});
