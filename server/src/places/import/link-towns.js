import { findProvince } from "../provinces.js";
import { toSearchKey } from "../search-key.js";
import { listTownKeys } from "../town-keys.js";
import { generateTownIds, listBundledTowns, saveTowns } from "../write-queries.js";

// 7 to 11 km: more than a city's radius, less than the distance between namesakes.
const MAX_OFFSET_DEGREES = 0.1;
// An export has no population, so it is estimated from the national mean.
const INHABITANTS_PER_RANGE = 40;

/** The register tells some namesakes apart by a suffix: "Bergen L", "Hengelo (Gld)". */
function removeProvinceSuffix(name, province) {
  const [, baseName, suffix] = /^(.+) \(?(\p{L}{1,3})\.?\)?$/u.exec(name) ?? [];
  return suffix && province && findProvince(suffix) === province ? baseName : name;
}

function toTown(exportTown, id) {
  const province = findProvince(exportTown.province);
  return {
    id,
    name: removeProvinceSuffix(exportTown.name, province),
    municipality: exportTown.municipality || null,
    province: province?.name ?? null,
    population: exportTown.rangeCount * INHABITANTS_PER_RANGE,
    lat: Number(exportTown.lat.toFixed(5)),
    lng: Number(exportTown.lng.toFixed(5)),
    isDistrict: false,
    isBundled: false,
  };
}

function findBundledTown(town, bundledTowns) {
  // Other names are not compared: GeoNames lists neighbouring villages among them.
  const key = toSearchKey(town.name).replace(/^sgravenhage$/, "denhaag");
  return bundledTowns.find(
    (bundledTown) =>
      bundledTown.key === key &&
      Math.hypot(bundledTown.lat - town.lat, bundledTown.lng - town.lng) < MAX_OFFSET_DEGREES,
  );
}

/** Stores the towns that the bundled table lacks. Resolves with a Map from each to its stored town. */
export async function linkTowns(transaction, exportTowns) {
  const bundledTowns = await listBundledTowns(transaction);
  const ids = await generateTownIds(transaction, exportTowns.length);
  const storedTowns = new Map(
    exportTowns.map((exportTown, index) => {
      const town = toTown(exportTown, ids[index]);
      return [exportTown, findBundledTown(town, bundledTowns) ?? town];
    }),
  );
  const towns = [...storedTowns.values()].filter((town) => !town.isBundled);
  await saveTowns(transaction, { towns, townKeys: towns.flatMap(listTownKeys) });
  return storedTowns;
}
