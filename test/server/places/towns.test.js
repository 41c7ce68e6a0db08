import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { loadBundledPlaces } from "../../../server/src/places/load-bundled-places.js";
import { startTestServer } from "../../support/test-server.js";
import { fetchPlaces, fetchPlaceTexts } from "./address-export.js";

const UTRECHT = { lat: 52.09083, lng: 5.12222, postcode: null, province: "Utrecht" };

let server;
let user;
before(async () => {
  server = await startTestServer();
  user = await server.createClient();
});
after(() => server.stop());

describe("the first suggestion from the bundled table", () => {
  const expectedTextByQuery = {
    "den haag": "Den Haag",
    "’s-Gravenhage": "Den Haag",
    "The Hague": "Den Haag",
    "Den Bosch": "'s-Hertogenbosch",
    "capelle a/d ijssel": "Capelle aan den IJssel",
    "ALPHEN AAN DE RIJN": "Alphen aan den Rijn",
    "St. Oedenrode": "Sint-Oedenrode",
    "2e exloermond": "Tweede Exloërmond",
    Ysselstein: "IJsselstein",
    Utrect: "Utrecht",
    Amesrfoort: "Amersfoort",
    Kapelle: "Kapelle",
    "Hengelo (Gld)": "Hengelo (Gelderland)",
    "Zeist, Utrecht": "Zeist",
    "Rotterdam-Zuid": "Rotterdam",
    "dorpsstraat 1 utr": "Dorpsstraat 1, Utrecht",
    "Utrecht, Dorpsstraat 1": "Dorpsstraat 1, Utrecht",
    "Dorpsstraat 1 te Zeist, Nederland": "Dorpsstraat 1, Zeist",
    "Dorpsstraat 1\n3701 HA Zeist": "Dorpsstraat 1, 3701 HA, Zeist",
    "Kerkweg 1 bis Den Haag": "Kerkweg 1 bis, Den Haag",
    "Hoorn 12, Alphen aan den Rijn": "Hoorn 12, Alphen aan den Rijn",
    '<b>100%</b> "O\'Neill" 1, Zeist': '<b>100%</b> "O\'Neill" 1, Zeist',
  };
  for (const [query, expectedText] of Object.entries(expectedTextByQuery)) {
    test(`for ${JSON.stringify(query)} is ${expectedText}`, async () => {
      assert.equal((await fetchPlaceTexts(user, query))[0], expectedText);
    });
  }
});

test("an address keeps its text at the town's point, marked approximate", async () => {
  assert.deepEqual(await fetchPlaces(user, "Dorpsstraat 1, Utrecht"), [
    { ...UTRECHT, text: "Dorpsstraat 1, Utrecht", approximate: true },
  ]);
});

test("larger towns come first", async () => {
  assert.deepEqual((await fetchPlaceTexts(user, "am")).slice(0, 2), ["Amsterdam", "Amersfoort"]);
});

test("namesakes are told apart by province", async () => {
  assert.deepEqual(await fetchPlaceTexts(user, "Hengelo"), [
    "Hengelo (Overijssel)",
    "Hengelo (Gelderland)",
  ]);
});

test("namesakes in one province are told apart by municipality", async () => {
  assert.deepEqual(await fetchPlaceTexts(user, "Nes"), ["Nes (Ameland)", "Nes (Heerenveen)"]);
});

test("an unlisted town is not mistaken for a town in its name", async () => {
  assert.deepEqual(await fetchPlaces(user, "Vaart 1, Nieuw Amsterdam"), []);
  assert.deepEqual(await fetchPlaces(user, "Kerkweg 1, Beek en Donk"), []);
});

test("text without letters or digits gives no suggestions", async () => {
  for (const query of ["", " , ", "%", "_", "🏥"]) {
    assert.deepEqual(await fetchPlaces(user, query), []);
  }
});

test("limit bounds the number of suggestions", async () => {
  assert.equal((await user.api.get("/places?q=de&limit=3")).items.length, 3);
});

test("a query over 200 characters is a 400 that names q", async () => {
  const { status, body } = await user.api.request("GET", `/places?q=${"a".repeat(201)}`);
  assert.deepEqual([status, Object.keys(body.fields)], [400, ["q"]]);
});

describe("the nearest town", () => {
  test("of a position in a district is the city", async () => {
    assert.deepEqual(await user.api.get("/places/nearest?lat=52.06178&lng=5.13474"), {
      ...UTRECHT,
      text: "Utrecht",
      approximate: false,
    });
  });

  test("of a position far abroad is refused", async () => {
    const { status, body } = await user.api.request("GET", "/places/nearest?lat=48.86&lng=2.35");
    assert.deepEqual([status, body.error], [422, "no_town_nearby"]);
  });
});

describe("loading the bundled table", () => {
  function listRowVersions() {
    return server.db.queryRows("SELECT xmin::text FROM towns ORDER BY id");
  }

  test("writes nothing when it is already loaded", async () => {
    const versionsBefore = await listRowVersions();
    await loadBundledPlaces(server.context);
    assert.deepEqual(await listRowVersions(), versionsBefore);
  });

  test("twice at once stores each of the 1,859 places once", async () => {
    await server.db.execute("TRUNCATE towns, town_keys, bundled_places_version");
    await Promise.all([loadBundledPlaces(server.context), loadBundledPlaces(server.context)]);
    assert.equal((await listRowVersions()).length, 1859);
  });
});
