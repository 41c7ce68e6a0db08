import { pipeline } from "node:stream/promises";
import { CsvError, parse } from "csv-parse";
import { OperatorError } from "../../run-entry-point.js";
import { findHeader } from "./export-header.js";

const HEADER_SEARCH_LENGTH = 16_000;
const MAX_ROW_LENGTH = 64_000;

async function* decodeChunks(input) {
  try {
    yield* ReadableStream.from(input).pipeThrough(new TextDecoderStream("utf-8", { fatal: true }));
  } catch (error) {
    if (error.code !== "ERR_ENCODING_INVALID_ENCODED_DATA") {
      throw new OperatorError(`Cannot read the input: ${error.message}.`);
    }
    throw new OperatorError(
      "The input is not UTF-8 text. Save it as UTF-8 or, if it is packed, pipe it in: " +
        "gzip -dc FILE | npm run places:import -- -",
    );
  }
}

async function readStart(chunks) {
  let text = "";
  while (text.length < HEADER_SEARCH_LENGTH) {
    const { done, value } = await chunks.next();
    if (done) break;
    text += value;
  }
  return text;
}

function createParser({ delimiter, lineNumber }) {
  return parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    from_line: lineNumber + 1,
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
}

/** A last row without a line break is complete only if it is as long as the one before it. */
function isIncompleteRow(fields, previousFields = fields) {
  return (
    fields.length < previousFields.length || fields.at(-1).length < previousFields.at(-1).length
  );
}

/** Streams the bytes of `input` and calls `onRow(fields, header)` for each row that is not empty. */
export async function readExport(input, onRow) {
  const chunks = decodeChunks(input);
  let lastChunk = await readStart(chunks);
  const header = findHeader(lastChunk);
  let lastFields;
  let previousFields;

  async function* replayChunks() {
    yield lastChunk;
    for await (lastChunk of chunks) yield lastChunk;
  }

  async function consumeRows(rows) {
    for await (const fields of rows) {
      onRow(fields, header);
      previousFields = lastFields;
      lastFields = fields;
    }
  }

  await pipeline(replayChunks, createParser(header), consumeRows).catch((error) => {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`The input is cut off or is not valid CSV. ${error.message}.`);
  });
  if (lastFields && !/[\r\n]$/.test(lastChunk) && isIncompleteRow(lastFields, previousFields)) {
    throw new OperatorError(
      `The input is cut off in the row "${lastFields.join(header.delimiter)}". ` +
        "If that row is complete, end it with a line break.",
    );
  }
}
