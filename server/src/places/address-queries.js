import { buildOpaqueParameterSql } from "../db/parameter-sql.js";
import { PREFIX_END, TOWN_LABEL_SQL } from "./place-sql.js";

const MAX_STREET_COUNT = 20;
const MAX_POSTCODE_RANGE_COUNT = 50;
// About 5 km each way at Dutch latitudes.
const NEARBY_DEGREES = { lat: 0.045, lng: 0.073 };

const TOWN_COLUMNS_SQL = `
  towns.id AS town_id, ${TOWN_LABEL_SQL} AS town_label, towns.population AS town_population,
  towns.province`;

const STREET_COLUMNS_SQL = `
  streets.id AS street_id, streets.name AS street_name, ${TOWN_COLUMNS_SQL}`;

const POSTCODE_PREFIX_SQL = `
  postcode BETWEEN ${buildOpaqueParameterSql(1, "text")} AND $1 || '${PREFIX_END}'`;

/** Orders number_ranges by fit. The odd and even sides of a street have their own postcodes. */
function buildRangeOrderSql(houseNumber) {
  return `
    greatest(first_number - ${houseNumber}, ${houseNumber} - last_number, 0),
    ${houseNumber} NOT IN (first_number, last_number),
    ${houseNumber} % 2 NOT IN (first_number % 2, last_number % 2),
    last_number - first_number`;
}

/** Locates house number $1, or the street as a whole when it is NULL, on each street of `matches`. */
const LOCATE_MATCHES_SQL = `
  SELECT matches.*, ${STREET_COLUMNS_SQL}, best_range.postcode,
    $1 BETWEEN best_range.first_number AND best_range.last_number AS has_house_number,
    coalesce(best_range.lat, streets.lat) AS lat, coalesce(best_range.lng, streets.lng) AS lng
  FROM matches
  JOIN streets ON streets.id = matches.street_id
  JOIN towns ON towns.id = streets.town_id
  LEFT JOIN LATERAL (
    SELECT * FROM number_ranges
    WHERE number_ranges.street_id = streets.id
      AND ${buildOpaqueParameterSql(1, "integer")} IS NOT NULL
    ORDER BY ${buildRangeOrderSql("$1")}
    LIMIT 1
  ) AS best_range ON true`;

const SELECT_ADDRESSES_BY_STREET = {
  name: "select-addresses-by-street",
  text: `
    WITH matches AS (
      SELECT street_id, is_full_name, key = term AS is_exact_key
      FROM unnest(${buildOpaqueParameterSql(2, "text[]")}) AS term
      JOIN street_keys ON key BETWEEN term AND term || $3
      WHERE ${buildOpaqueParameterSql(4, "integer[]")} IS NULL OR town_id IN (SELECT unnest($4))
      ORDER BY is_exact_key DESC, is_full_name DESC, town_population DESC, key
      LIMIT ${MAX_STREET_COUNT}
    )
    ${LOCATE_MATCHES_SQL}
    ORDER BY streets.name`,
};

const SELECT_ADDRESSES_NEAR_TOWNS = {
  name: "select-addresses-near-towns",
  text: `
    WITH matches AS (
      SELECT street_id, towns.id AS typed_town_id,
        EXISTS (SELECT FROM streets WHERE town_id = towns.id) AS typed_town_has_streets
      FROM street_keys
      JOIN streets ON streets.id = street_keys.street_id
      JOIN towns ON towns.id = ANY ($3)
        AND abs(towns.lat - streets.lat) < ${NEARBY_DEGREES.lat}
        AND abs(towns.lng - streets.lng) < ${NEARBY_DEGREES.lng}
      WHERE key = $2 AND is_full_name
      ORDER BY abs(towns.lat - streets.lat) + abs(towns.lng - streets.lng)
      LIMIT ${MAX_STREET_COUNT}
    )
    ${LOCATE_MATCHES_SQL}`,
};

const SELECT_ADDRESSES_BY_POSTCODE = {
  name: "select-addresses-by-postcode",
  text: `
    SELECT ${STREET_COLUMNS_SQL}, ranges.postcode, ranges.lat, ranges.lng, house_number,
      house_number BETWEEN first_number AND last_number AS has_house_number
    FROM (
      SELECT * FROM number_ranges WHERE ${POSTCODE_PREFIX_SQL}
      ORDER BY postcode
      LIMIT ${MAX_POSTCODE_RANGE_COUNT}
    ) AS ranges
    JOIN streets ON streets.id = ranges.street_id
    JOIN towns ON towns.id = streets.town_id
    CROSS JOIN unnest(${buildOpaqueParameterSql(2, "integer[]")}) AS house_number
    ORDER BY ranges.postcode, ${buildRangeOrderSql("house_number")}`,
};

const SELECT_POSTCODE_AREA = {
  name: "select-postcode-area",
  text: `
    SELECT ${TOWN_COLUMNS_SQL}, area.lat, area.lng
    FROM (
      SELECT round(avg(lat)::numeric, 5) AS lat, round(avg(lng)::numeric, 5) AS lng,
        mode() WITHIN GROUP (ORDER BY street_id) AS street_id
      FROM number_ranges WHERE ${POSTCODE_PREFIX_SQL}
    ) AS area
    JOIN streets ON streets.id = area.street_id
    JOIN towns ON towns.id = streets.town_id`,
};

/** Finds streets by one of `keys`, within `townIds` if given. `houseNumber` may be null. */
export function listAddressesByStreet(db, { keys, isPrefix, townIds, houseNumber }) {
  const rangeEnd = isPrefix ? PREFIX_END : "";
  return db.queryRows(SELECT_ADDRESSES_BY_STREET, [houseNumber, keys, rangeEnd, townIds]);
}

export function listAddressesNearTowns(db, { key, townIds, houseNumber }) {
  return db.queryRows(SELECT_ADDRESSES_NEAR_TOWNS, [houseNumber, key, townIds]);
}

/** Resolves with a row for each of `houseNumbers` on each range; `postcode` may be a prefix. */
export function listAddressesByPostcode(db, { postcode, houseNumbers }) {
  return db.queryRows(SELECT_ADDRESSES_BY_POSTCODE, [postcode, houseNumbers]);
}

/** Resolves with the mean point and the town of the postcodes that start with the four `digits`. */
export function findPostcodeArea(db, digits) {
  return db.queryRow(SELECT_POSTCODE_AREA, [digits]);
}
