import { buildDistanceSql, selectUnitVectorSql } from "../vacancies/distance-sql.js";
import { buildOpaqueParameterSql } from "../db/parameter-sql.js";
import { PREFIX_END, TOWN_LABEL_SQL } from "./place-sql.js";

const TOWN_COLUMNS_SQL = `
  towns.id, towns.name, ${TOWN_LABEL_SQL} AS label, towns.municipality, towns.province,
  towns.population, towns.lat, towns.lng`;

const SELECT_TOWNS_BY_KEYS = {
  name: "select-towns-by-keys",
  text: `
    SELECT matches.key, matches.is_own_name, ${TOWN_COLUMNS_SQL}
    FROM (
      SELECT * FROM town_keys WHERE key = ANY (${buildOpaqueParameterSql(1, "text[]")})
      UNION
      SELECT town_keys.* FROM unnest(${buildOpaqueParameterSql(2, "text[]")}) AS prefix
      JOIN town_keys ON key BETWEEN prefix AND prefix || '${PREFIX_END}'
    ) AS matches
    -- With a plain join, the planner hashes all towns for these few rows.
    CROSS JOIN LATERAL (SELECT * FROM towns WHERE id = matches.town_id LIMIT 1) AS towns`,
};

const SELECT_NEAREST_TOWN = {
  name: "select-nearest-town",
  text: `
    SELECT ${TOWN_COLUMNS_SQL},
      ${buildDistanceSql({ vacancy: "centre", criteria: "origin" })} AS distance_km
    FROM (
      SELECT * FROM towns WHERE NOT is_district
      ORDER BY (lat - $1) * (lat - $1) + (lng - $2) * (lng - $2) * $3, id
      LIMIT 1
    ) AS towns,
    LATERAL (SELECT ${selectUnitVectorSql({ lat: "towns.lat", lng: "towns.lng" })}) AS centre,
    (SELECT ${selectUnitVectorSql({ lat: "$1", lng: "$2", prefix: "home_" })}) AS origin`,
};

/** Resolves with a row for each town key that is one of `keys` or starts with one of `prefixes`. */
export function listTownsByKeys(db, { keys, prefixes }) {
  return db.queryRows(SELECT_TOWNS_BY_KEYS, [keys, prefixes]);
}

/** Resolves with the town, never a district, whose point is nearest, with its `distanceKm`. */
export function findNearestTown(db, { lat, lng }) {
  // Ordering needs no haversine: at this scale a degree of longitude has a constant length.
  const squaredLongitudeScale = Math.cos((lat * Math.PI) / 180) ** 2;
  return db.queryRow(SELECT_NEAREST_TOWN, [lat, lng, squaredLongitudeScale]);
}
