import { OperatorError } from "../../run-entry-point.js";
import { describeLastImport, lockPlaces, vacuumPlaces } from "../write-queries.js";
import { createAddressGroups } from "./address-groups.js";
import { parseAddress } from "./parse-address.js";
import { readExport } from "./read-export.js";
import { storeAddresses } from "./store-addresses.js";

const PROGRESS_INTERVAL_ROWS = 250_000;
// An export is refused when its skipped rows exceed both limits.
const MAX_SKIPPED = { rowCount: 100, fraction: 0.1 };
const MIN_STREET_FRACTION_OF_LAST_IMPORT = 0.9;

export function formatCount(count) {
  return count.toLocaleString("en");
}

export function formatSkipCounts(skipCounts) {
  return Object.entries(skipCounts).map(
    ([cause, count]) => `Skipped ${formatCount(count)}: ${cause}`,
  );
}

async function readAddresses(input, onProgress) {
  const groups = createAddressGroups();
  const counts = { rowCount: 0, addressCount: 0, skipCounts: {} };
  await readExport(input, (fields, header) => {
    const { address, skipCause } = parseAddress(fields, header);
    counts.rowCount += 1;
    if (address) {
      groups.addAddress(address);
      counts.addressCount += 1;
    } else {
      counts.skipCounts[skipCause] = (counts.skipCounts[skipCause] ?? 0) + 1;
    }
    if (counts.rowCount % PROGRESS_INTERVAL_ROWS === 0) {
      onProgress(`Read ${formatCount(counts.rowCount)} rows`);
    }
  });
  return { groups, counts };
}

function requireUsableRows({ rowCount, addressCount, skipCounts }) {
  const skipLimit = Math.max(MAX_SKIPPED.rowCount, rowCount * MAX_SKIPPED.fraction);
  if (addressCount > 0 && rowCount - addressCount <= skipLimit) return;
  const summary = `Only ${formatCount(addressCount)} of ${formatCount(rowCount)} rows are usable.`;
  throw new OperatorError([summary, ...formatSkipCounts(skipCounts)].join("\n"));
}

/** A cut between two rows leaves valid CSV; only a comparison with the last import reveals it. */
async function requireSimilarSize(transaction, streets) {
  const { firstStreetName, streetCount } = await describeLastImport(transaction);
  if (streets[0].name !== firstStreetName) return;
  if (streets.length >= streetCount * MIN_STREET_FRACTION_OF_LAST_IMPORT) return;
  throw new OperatorError(
    `The input seems cut off: it starts like the last import, but has ${formatCount(streets.length)} ` +
      `streets instead of ${formatCount(streetCount)}. If it is complete, pass --allow-fewer.`,
  );
}

/** Replaces the last import with the export in the byte stream `input`, in one transaction. */
export async function importAddresses({ db }, { input, allowFewer, onProgress = () => {} }) {
  const { groups, counts } = await readAddresses(input, onProgress);
  requireUsableRows(counts);

  onProgress(`Storing ${formatCount(groups.streets.length)} streets`);
  await db.runTransaction(async (transaction) => {
    await lockPlaces(transaction);
    if (!allowFewer) await requireSimilarSize(transaction, groups.streets);
    await storeAddresses(transaction, groups);
  });
  await vacuumPlaces(db);
  return { ...counts, streetCount: groups.streets.length, townCount: groups.listTowns().length };
}
