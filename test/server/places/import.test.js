import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { after, before, beforeEach, describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";
import { deleteImportedPlaces, lockPlaces } from "../../../server/src/places/write-queries.js";
import { startTestServer } from "../../support/test-server.js";
import {
  buildExport,
  fetchPlaces,
  fetchPlaceTexts,
  HEADER,
  importExport,
} from "./address-export.js";

const COMMAND_PATH = fileURLToPath(
  new URL("../../../server/commands/import-places.js", import.meta.url),
);

const OLD_ROWS = [
  "Haarstraat;3;;;7462AK;Rijssen;Rijssen-Holten;Overijssel;52.307;6.516",
  "Grotestraat;5;;;7461KE;Rijssen;Rijssen-Holten;Overijssel;52.308;6.520",
];
const NEW_ROW = "Daniëlweg;1204;;;3813TZ;Amersfoort;Amersfoort;Utrecht;52.171;5.369";
const NEW_EXPORT = buildExport([NEW_ROW, NEW_ROW]);
const NEW_PLACE = {
  text: "Daniëlweg 1204, Amersfoort",
  lat: 52.171,
  lng: 5.369,
  approximate: false,
  postcode: "3813 TZ",
  province: "Utrecht",
};

let server;
let user;
before(async () => {
  server = await startTestServer();
  user = await server.createClient();
});
after(() => server.stop());

function importOldRows() {
  return importExport(server, buildExport(OLD_ROWS));
}

describe("an export gives the same address", () => {
  const exportsByForm = {
    "in the NLExtract layout": buildExport(
      ["Daniëlweg;1204;3813TZ;Amersfoort;Amersfoort;Utrecht;153750;464760;5.369;52.171"],
      "openbareruimte;huisnummer;postcode;woonplaats;gemeente;provincie;x;y;lon;lat",
    ),
    "with commas": NEW_EXPORT.replaceAll(";", ","),
    "with quoted fields": NEW_EXPORT.replace(/[^;\n]+/g, '"$&"'),
    "with decimal commas": NEW_EXPORT.replaceAll(".", ","),
    "with a thousands separator": NEW_EXPORT.replaceAll("1204", "1.204"),
    "with a byte order mark and CRLF": `\uFEFF${NEW_EXPORT.replaceAll("\n", "\r\n")}`,
    "with a title and empty rows": `Adressen\n\n${NEW_EXPORT}\n;;;;;;;;;\n`,
    "with an upper-case header": buildExport([NEW_ROW], HEADER.toUpperCase()),
    "with a spaced lower-case postcode": NEW_EXPORT.replaceAll("3813TZ", "3813 tz"),
    "with one decomposed accent": buildExport([NEW_ROW.normalize("NFD"), NEW_ROW]),
    "with a NUL after a name": NEW_EXPORT.replaceAll("weg;", "weg\0;"),
    "without a final line break": NEW_EXPORT.trimEnd(),
  };
  for (const [form, content] of Object.entries(exportsByForm)) {
    test(form, async () => {
      const { streetCount, skipCounts } = await importExport(server, content);
      assert.deepEqual([streetCount, skipCounts], [1, {}]);
      assert.deepEqual(await fetchPlaces(user, "danielweg 1204"), [NEW_PLACE]);
    });
  }
});

describe("the last import stays, and the cause is named, for input that", () => {
  before(importOldRows);

  const swappedRow = NEW_ROW.replace("52.171;5.369", "5.369;52.171");
  const failures = [
    ["is empty", "", /no header row/],
    ["has only a header", buildExport([]), /Only 0 of 0 rows/],
    ["lacks a column", NEW_EXPORT.replace(";lat;", ";y;"), /lacks these columns: lat\./],
    ["is packed", gzipSync(NEW_EXPORT), /pipe it in/],
    ["is not UTF-8", Buffer.from(NEW_EXPORT, "latin1"), /not UTF-8/],
    ["is cut off inside a row", NEW_EXPORT.slice(0, -20), /cut off in the row/],
    ["is cut off inside the last field", NEW_EXPORT.slice(0, -3), /cut off in the row/],
    ["is cut off inside quotes", `${NEW_EXPORT}"Oude`, /cut off or is not valid CSV/],
    ["is cut off between rows", buildExport(OLD_ROWS.slice(0, 1)), /1 streets instead of 2/],
    [
      "is mostly unusable",
      buildExport([NEW_ROW, ...Array(101).fill(swappedRow)]),
      /Skipped 101: coordinates outside the Netherlands/,
    ],
  ];
  for (const [description, content, expectedMessage] of failures) {
    test(description, async () => {
      await assert.rejects(importExport(server, content), expectedMessage);
      assert.deepEqual(await fetchPlaceTexts(user, "7461KE 5"), ["Grotestraat 5, Rijssen"]);
    });
  }
});

describe("an import", () => {
  beforeEach(importOldRows);

  test("replaces the last one's streets and towns", async () => {
    await importExport(server, NEW_EXPORT);
    assert.deepEqual(await fetchPlaces(user, "Haarstraat 3"), []);
    assert.deepEqual(await fetchPlaces(user, "Rijssen"), []);
  });

  test("keeps the bundled towns that the last one used", async () => {
    await importExport(server, NEW_EXPORT);
    await importOldRows();
    assert.deepEqual(await fetchPlaceTexts(user, "Amersfoort"), ["Amersfoort"]);
  });

  test("leaves the last one searchable until it commits", async () => {
    await server.db.runTransaction(async (transaction) => {
      await lockPlaces(transaction);
      await deleteImportedPlaces(transaction);
      assert.deepEqual(await fetchPlaceTexts(user, "Haarstraat 3"), ["Haarstraat 3, Rijssen"]);
    });
  });

  test("takes a shorter export with allowFewer", async () => {
    await importExport(server, buildExport(OLD_ROWS.slice(0, 1)), { allowFewer: true });
    assert.deepEqual(await fetchPlaces(user, "7461KE 5"), []);
  });

  test("keeps a row without a postcode", async () => {
    await importExport(server, NEW_EXPORT.replaceAll("3813TZ", ""));
    assert.deepEqual(await fetchPlaces(user, "Daniëlweg 1204"), [{ ...NEW_PLACE, postcode: null }]);
  });

  test("counts skipped rows by cause", async () => {
    const rows = [
      NEW_ROW,
      NEW_ROW.replace("Daniëlweg", ""),
      NEW_ROW.replace("Amersfoort", ""),
      NEW_ROW.replace("1204", "twelve"),
      NEW_ROW.replace("3813TZ", "381"),
      NEW_ROW.replace("52.171", ""),
      NEW_ROW.replace("52.171", "n/a"),
      NEW_ROW.replace("52.171", "0"),
      "Daniëlweg;1204",
    ];
    const { skipCounts } = await importExport(server, buildExport(rows));
    assert.deepEqual(skipCounts, {
      "no street": 1,
      "no town": 1,
      "missing or invalid house number": 1,
      "invalid postcode": 1,
      "missing or invalid coordinates": 2,
      "coordinates outside the Netherlands": 1,
      "wrong number of fields": 1,
    });
  });
});

describe("the command", () => {
  function runCommand(commandArguments, input) {
    const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
    const options = { env, input, encoding: "utf8" };
    return spawnSync(process.execPath, [COMMAND_PATH, ...commandArguments], options);
  }

  test("imports standard input and prints its counts", () => {
    const { status, stdout } = runCommand(["-"], `${NEW_EXPORT}Totaal;2\n`);
    assert.equal(status, 0);
    assert.match(stdout, /Imported 2 addresses.*\nSkipped 1: wrong number of fields\n$/);
  });

  test("fails without a stack trace for a missing file", () => {
    const { status, stderr } = runCommand(["missing.csv"]);
    assert.equal(status, 1);
    assert.match(stderr, /^Cannot read the input: .*missing\.csv.*\nNothing was changed\.\n$/);
  });
});
