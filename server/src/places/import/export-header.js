import { OperatorError } from "../../run-entry-point.js";

const DELIMITERS = [";", ",", "\t"];
// A spreadsheet may put a title or a "sep=;" line above the header.
const MAX_HEADER_LINE_NUMBER = 10;

const COLUMN_NAMES = {
  street: ["straat", "openbareruimte"],
  houseNumber: ["huisnummer"],
  postcode: ["postcode"],
  town: ["woonplaats"],
  municipality: ["gemeente"],
  province: ["provincie"],
  lat: ["lat"],
  lng: ["lon"],
};

function readAsHeader(line, lineNumber, delimiter) {
  const names = line.split(delimiter).map((name) => name.replaceAll('"', "").trim().toLowerCase());
  const columnIndexes = {};
  const missingColumns = [];
  for (const [field, acceptedNames] of Object.entries(COLUMN_NAMES)) {
    columnIndexes[field] = names.findIndex((name) => acceptedNames.includes(name));
    if (columnIndexes[field] === -1) missingColumns.push(acceptedNames.join(" or "));
  }
  return { lineNumber, delimiter, columnCount: names.length, columnIndexes, missingColumns };
}

/** Finds the header in `text`, the start of an export, and with it the delimiter and columns. */
export function findHeader(text) {
  const [header] = text
    .split(/\r\n|\n|\r/, MAX_HEADER_LINE_NUMBER)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => readAsHeader(line, index + 1, delimiter)),
    )
    .toSorted((first, second) => first.missingColumns.length - second.missingColumns.length);

  const { lineNumber, missingColumns } = header;
  if (missingColumns.length === Object.keys(COLUMN_NAMES).length) {
    throw new OperatorError(
      "The input has no header row. It must be CSV in UTF-8; " +
        "pipe a packed file in: gzip -dc FILE | npm run places:import -- -",
    );
  }
  if (missingColumns.length > 0) {
    throw new OperatorError(
      `The header on line ${lineNumber} lacks these columns: ${missingColumns.join(", ")}.`,
    );
  }
  return header;
}
