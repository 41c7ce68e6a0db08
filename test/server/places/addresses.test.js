import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { getTownName } from "@aflos/rules/text";
import * as fc from "fast-check";
import { startTestServer } from "../../support/test-server.js";
import { buildExport, fetchPlaces, fetchPlaceTexts, importExport } from "./address-export.js";

const ROWS = [
  "Heidelberglaan;98;;;3584CX;Utrecht;Utrecht;Utrecht;52.085;5.178",
  "Heidelberglaan;102;;;3584CX;Utrecht;Utrecht;Utrecht;52.087;5.180",
  "Heidelberglaan;1;;;3584CS;Utrecht;Utrecht;Utrecht;52.084;5.170",
  "Heidelberglaan;103;;;3584CS;Utrecht;Utrecht;Utrecht;52.084;5.170",
  "Burgemeester Reigerstraat;5;;;3581KJ;Utrecht;Utrecht;Utrecht;52.090;5.135",
  "St.-Jacobsstraat;10;;;3511BS;Utrecht;Utrecht;Utrecht;52.095;5.114",
  "Vincent van Goghlaan;4;;;3701AA;Zeist;Zeist;Utrecht;52.090;5.233",
  "Eerste Hogeweg;7;;;3701HJ;Zeist;Zeist;Utrecht;52.084;5.243",
  "Dorpsstraat;1;;;3701HA;Zeist;Zeist;Utrecht;52.081;5.238",
  "Rijksweg;1200;;;3454BL;De Meern;Utrecht;Utrecht;52.081;5.036",
  "Gondel 14;12;;;8243BL;Lelystad;Lelystad;Flevoland;52.505;5.440",
  "Gondel 15;12;;;8243BM;Lelystad;Lelystad;Flevoland;52.506;5.441",
  "18 Septemberplein;2;;;5611AL;Eindhoven;Eindhoven;Noord-Brabant;51.441;5.477",
  "Badhuisweg;10;;;2587CG;'s-Gravenhage;'s-Gravenhage;Zuid-Holland;52.106;4.292",
  "Kerkstraat;1;;;7255CB;Hengelo (Gld);Bronckhorst;Gelderland;52.050;6.310",
  "Kerkstraat;1;;;7553VS;Hengelo;Hengelo;Overijssel;52.258;6.788",
  "Kerkstraat;1;;;5854AJ;Bergen L;Bergen (L.);Limburg;51.600;6.033",
  "Zuiderlingedijk;1;;;4211BA;Spijk;West Betuwe;Gelderland;51.855;5.010",
  "Haarstraat;3;;;7462AK;Rijssen;Rijssen-Holten;Overijssel;52.307;6.516",
];

let server;
let user;
before(async () => {
  server = await startTestServer();
  user = await server.createClient();
  await importExport(server, buildExport(ROWS));
});
after(() => server.stop());

describe("an imported address is found", () => {
  const expectedPlace = {
    text: "Heidelberglaan 100, Utrecht",
    lat: 52.086,
    lng: 5.179,
    approximate: false,
    postcode: "3584 CX",
    province: "Utrecht",
  };
  for (const query of [
    "Heidelberglaan 100, Utrecht",
    "heidelberglaan 100",
    "Heidelberglaan100 utr",
    "Utrecht Heidelberglaan 100",
    "100 Heidelberglaan, Utrecht",
    "Heidelberglaan, 100, Utrecht",
    "3584CX 100",
    "3584cx100",
    "100, 3584 CX",
    "3584 CX 100 Utrecht",
    "Heidelberglaan 100, 3584 CX Utrecht",
    "3584 cx Utrecht Heidelberglaan 100",
    "Heidelberglaan 100, 9999 ZZ Utrecht",
    "Heidelberglaan 100, 3701 AA Utrecht",
    "Heidelbreglaan 100 Utrecht",
    "Heidelberglaan 100 Utrect",
    "Heidelbergln. 100 Utrecht",
    "Heidelberglaan 100, Utrecht Oost",
  ]) {
    test(`as "${query}"`, async () => {
      assert.deepEqual((await fetchPlaces(user, query))[0], expectedPlace);
    });
  }
});

describe("the first suggestion after an import", () => {
  const expectedTextByQuery = {
    heidel: "Heidelberglaan, Utrecht",
    "3584 CX": "Heidelberglaan, Utrecht",
    3584: "3584, Utrecht",
    "Burg. Reigerstr. 5 bis": "Burgemeester Reigerstraat 5 bis, Utrecht",
    "Sint Jacobsstraat 10a": "St.-Jacobsstraat 10a, Utrecht",
    "van goghlaan 4 zeist": "Vincent van Goghlaan 4, Zeist",
    "1e Hogeweg 7-II": "Eerste Hogeweg 7-II, Zeist",
    "gondel 14": "Gondel 14, Lelystad",
    "gondel 15 12 lelystad": "Gondel 15 12, Lelystad",
    "18 septemberplein 2": "18 Septemberplein 2, Eindhoven",
    "rijksweg 1200 de meern": "Rijksweg 1200, De Meern",
    "Badhuisweg 10, 's-Gravenhage": "Badhuisweg 10, Den Haag",
    "Badhuisweg 10, Scheveningen": "Badhuisweg 10, Den Haag",
    "Kerkstraat 1 Bergen L": "Kerkstraat 1, Bergen (Limburg)",
    "7255CB 1": "Kerkstraat 1, Hengelo (Gelderland)",
    "4211BA 1": "Zuiderlingedijk 1, Spijk (West Betuwe)",
    rijssen: "Rijssen",
    "De Linde, dorpsstraat 1, 2e etage, Zeist": "De Linde, Dorpsstraat 1, 2e etage, Zeist",
  };
  for (const [query, expectedText] of Object.entries(expectedTextByQuery)) {
    test(`for "${query}" is ${expectedText}`, async () => {
      assert.equal((await fetchPlaceTexts(user, query))[0], expectedText);
    });
  }
});

test("an odd number gets the postcode of the odd side", async () => {
  const [place] = await fetchPlaces(user, "Heidelberglaan 99");
  assert.equal(place.postcode, "3584 CS");
});

test("an unknown house number gets the nearest range's point, marked approximate", async () => {
  const [{ text, lng, approximate }] = await fetchPlaces(user, "Heidelberglaan 201");
  assert.deepEqual([text, lng, approximate], ["Heidelberglaan 201, Utrecht", 5.17, true]);
});

test("an unknown street falls back to its town, not to another town's street", async () => {
  const [{ text, lng, approximate }] = await fetchPlaces(user, "Dorpsstraat 1, Utrecht");
  assert.deepEqual([text, lng, approximate], ["Dorpsstraat 1, Utrecht", 5.12222, true]);
});

test("a town in both the export and the bundled table is listed once", async () => {
  assert.equal((await fetchPlaces(user, "Hengelo")).length, 2);
});

test("any mix of address parts gives distinct suggestions that end in a town", async () => {
  const towns = await server.db.queryRows("SELECT name FROM towns");
  const townNames = new Set(towns.map(({ name }) => name));
  const parts = ["Gondel", "Kerkstr.", "14", "99999999999", "3584CX", "3584", "Zeist", "de", "a"];
  const partArbitrary = fc.oneof(fc.constantFrom(...parts, ",", "(", "'"), fc.string());

  const property = fc.asyncProperty(fc.array(partArbitrary, { maxLength: 6 }), async (words) => {
    const texts = await fetchPlaceTexts(user, words.join(" "));
    assert.equal(new Set(texts).size, texts.length);
    for (const text of texts) assert.ok(townNames.has(getTownName(text).split(" (")[0]), text);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
