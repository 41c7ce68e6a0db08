import { splitIntoWords } from "../search-key.js";

function cleanName(name) {
  return name
    .normalize("NFKC")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}

/** Returns a function that gives a name's spellings one key. It caches, as rows repeat a name. */
function createGroupKeyFunction() {
  let cached = {};
  return (name) => {
    if (name !== cached.name) cached = { name, key: splitIntoWords(name).join(" ") };
    return cached.key;
  };
}

/** Keeps `group.lat` and `group.lng` at the mean of the points added so far. */
function addPoint(group, { lat, lng }) {
  group.addressCount += 1;
  group.lat += (lat - group.lat) / group.addressCount;
  group.lng += (lng - group.lng) / group.addressCount;
}

/**
 * Folds addresses, in any order, into towns, streets and a number range for each postcode of a
 * street. Memory follows the number of ranges, a twentieth of the number of addresses.
 */
export function createAddressGroups() {
  const townsByKey = new Map();
  const streets = [];
  const toTownKey = createGroupKeyFunction();
  const toStreetKey = createGroupKeyFunction();

  function getTown({ town: name, municipality, province, lat, lng }) {
    const key = toTownKey(`${name} in ${municipality}`);
    if (!townsByKey.has(key)) {
      townsByKey.set(key, {
        name: cleanName(name),
        municipality: cleanName(municipality),
        province,
        streetsByKey: new Map(),
        rangeCount: 0,
        addressCount: 0,
        lat,
        lng,
      });
    }
    return townsByKey.get(key);
  }

  function getStreet(town, { street: name, lat, lng }) {
    const key = toStreetKey(name);
    if (!town.streetsByKey.has(key)) {
      const id = streets.length + 1;
      streets.push({ id, town, name: cleanName(name), ranges: [], addressCount: 0, lat, lng });
      town.streetsByKey.set(key, streets.at(-1));
    }
    return town.streetsByKey.get(key);
  }

  function getRange(street, { postcode, houseNumber, lat, lng }) {
    const existingRange = street.ranges.findLast((range) => range.postcode === postcode);
    if (existingRange) return existingRange;
    street.town.rangeCount += 1;
    // Unlike push, concat reserves no spare capacity, and most streets have a single range.
    street.ranges = street.ranges.concat({
      postcode,
      firstNumber: houseNumber,
      lastNumber: houseNumber,
      addressCount: 0,
      lat,
      lng,
    });
    return street.ranges.at(-1);
  }

  return {
    streets,
    listTowns: () => [...townsByKey.values()],
    addAddress(address) {
      const town = getTown(address);
      const street = getStreet(town, address);
      const range = getRange(street, address);
      range.firstNumber = Math.min(range.firstNumber, address.houseNumber);
      range.lastNumber = Math.max(range.lastNumber, address.houseNumber);
      for (const group of [town, street, range]) addPoint(group, address);
    },
  };
}
