import { listIndexKeys, splitIntoWords } from "../search-key.js";
import { copyRows, deleteImportedPlaces } from "../write-queries.js";
import { linkTowns } from "./link-towns.js";

// Five decimals are about a metre.
function formatPoint({ lat, lng }) {
  return [lat.toFixed(5), lng.toFixed(5)];
}

function* generateStreetRows(streets, storedTowns) {
  for (const street of streets) {
    yield [street.id, storedTowns.get(street.town).id, street.name, ...formatPoint(street)];
  }
}

/** Indexes a street from each of its words: "Vincent van Goghlaan", "van Goghlaan", "Goghlaan". */
function* generateKeyRows(streets, storedTowns) {
  for (const street of streets) {
    const town = storedTowns.get(street.town);
    const words = splitIntoWords(street.name);
    for (const index of words.keys()) {
      for (const key of listIndexKeys(words.slice(index))) {
        yield [key, street.id, index === 0, town.id, town.population];
      }
    }
  }
}

function* generateRangeRows(streets) {
  for (const street of streets) {
    for (const range of street.ranges) {
      yield [street.id, range.postcode, range.firstNumber, range.lastNumber, ...formatPoint(range)];
    }
  }
}

/** Replaces the last import with `groups`, the result of createAddressGroups. */
export async function storeAddresses(transaction, groups) {
  await deleteImportedPlaces(transaction);
  const storedTowns = await linkTowns(transaction, groups.listTowns());
  await copyRows(
    transaction,
    "streets (id, town_id, name, lat, lng)",
    generateStreetRows(groups.streets, storedTowns),
  );
  await copyRows(
    transaction,
    "street_keys (key, street_id, is_full_name, town_id, town_population)",
    generateKeyRows(groups.streets, storedTowns),
  );
  await copyRows(
    transaction,
    "number_ranges (street_id, postcode, first_number, last_number, lat, lng)",
    generateRangeRows(groups.streets),
  );
}
