import { pipeline } from "node:stream/promises";
import { from as createCopyStream } from "pg-copy-streams";

const COPY_CHUNK_LENGTH = 64_000;

/** Serialises the writers of the place tables. Readers are not blocked. */
export function lockPlaces(transaction) {
  return transaction.execute("LOCK TABLE towns IN SHARE ROW EXCLUSIVE MODE");
}

export async function hasBundledVersion(db, checksum) {
  const statement = "SELECT FROM bundled_places_version WHERE checksum = $1";
  return (await db.execute(statement, [checksum])) > 0;
}

export async function saveBundledVersion(transaction, checksum) {
  await transaction.execute("DELETE FROM bundled_places_version");
  await transaction.execute("INSERT INTO bundled_places_version VALUES ($1)", [checksum]);
}

/** Inserts or updates `towns` by id, so that imported streets keep their town. */
export async function saveTowns(transaction, { towns, townKeys }) {
  await transaction.execute(
    `INSERT INTO towns
       (id, name, municipality, province, population, lat, lng, is_district, is_bundled)
     SELECT * FROM json_to_recordset($1) AS town (
       id integer, name text, municipality text, province text, population integer,
       lat float8, lng float8, "isDistrict" boolean, "isBundled" boolean
     )
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, municipality = excluded.municipality, province = excluded.province,
       population = excluded.population, lat = excluded.lat, lng = excluded.lng,
       is_district = excluded.is_district`,
    [JSON.stringify(towns)],
  );
  await transaction.execute("DELETE FROM town_keys WHERE town_id = ANY ($1)", [
    towns.map((town) => town.id),
  ]);
  await transaction.execute(
    `INSERT INTO town_keys (key, town_id, is_own_name)
     SELECT * FROM json_to_recordset($1) AS town_key (key text, "townId" integer, "isOwnName" boolean)`,
    [JSON.stringify(townKeys)],
  );
  await transaction.execute("ANALYZE towns, town_keys");
}

/** Resolves with a row for each key of each bundled town's own name. */
export function listBundledTowns(db) {
  return db.queryRows(`
    SELECT key, id, population, lat, lng, is_bundled
    FROM towns JOIN town_keys ON town_id = id
    WHERE is_bundled AND is_own_name
    ORDER BY is_district, population DESC`);
}

export async function generateTownIds(db, count) {
  const statement = "SELECT nextval('towns_id_seq')::integer AS id FROM generate_series(1, $1)";
  return (await db.queryRows(statement, [count])).map((row) => row.id);
}

export function describeLastImport(db) {
  return db.queryRow(`
    SELECT count(*)::integer AS street_count, min(name) FILTER (WHERE id = 1) AS first_street_name
    FROM streets`);
}

/** Unlike TRUNCATE, DELETE lets searches read the old rows until the transaction commits. */
export function deleteImportedPlaces(transaction) {
  return transaction.execute(`
    WITH deleted_ranges AS (DELETE FROM number_ranges),
      deleted_street_keys AS (DELETE FROM street_keys),
      deleted_streets AS (DELETE FROM streets),
      deleted_towns AS (DELETE FROM towns WHERE NOT is_bundled RETURNING id)
    DELETE FROM town_keys WHERE town_id IN (SELECT id FROM deleted_towns)`);
}

function formatCsvField(value) {
  return typeof value === "string" ? `"${value.replaceAll('"', '""')}"` : value;
}

function* formatCsvChunks(rows) {
  let chunk = "";
  for (const row of rows) {
    chunk += `${row.map(formatCsvField).join(",")}\n`;
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = "";
    }
  }
  yield chunk;
}

/** Streams the iterable `rows` into `targetSql`, a table with its column list. */
export function copyRows({ client }, targetSql, rows) {
  const copyStream = client.query(createCopyStream(`COPY ${targetSql} FROM STDIN (FORMAT csv)`));
  return pipeline(formatCsvChunks(rows), copyStream);
}

/** Frees the replaced rows, and lets searches use index-only scans at once. */
export function vacuumPlaces(db) {
  return db.execute("VACUUM ANALYZE towns, town_keys, streets, street_keys, number_ranges");
}
