import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { hasBundledVersion, lockPlaces, saveBundledVersion, saveTowns } from "./write-queries.js";
import { listTownKeys } from "./town-keys.js";

export const BUNDLED_PLACES_URL = new URL("../../data/places.csv", import.meta.url);

function toTown(row) {
  return {
    id: Number(row.id),
    name: row.name,
    municipality: row.municipality || null,
    province: row.province,
    population: Number(row.population),
    lat: Number(row.lat),
    lng: Number(row.lng),
    isDistrict: row.is_district === "true",
    isBundled: true,
    otherNames: row.other_names.split("|").filter(Boolean),
  };
}

/** Loads the bundled table unless the database holds this version. Safe to run concurrently. */
export async function loadBundledPlaces({ db, logger }) {
  const csv = await readFile(BUNDLED_PLACES_URL);
  const checksum = createHash("sha256").update(csv).digest("hex");
  if (await hasBundledVersion(db, checksum)) return;

  const towns = parse(csv, { columns: true }).map(toTown);
  await db.runTransaction(async (transaction) => {
    await lockPlaces(transaction);
    await saveTowns(transaction, { towns, townKeys: towns.flatMap(listTownKeys) });
    await saveBundledVersion(transaction, checksum);
  });
  logger.info({ placeCount: towns.length }, "bundled places loaded");
}
