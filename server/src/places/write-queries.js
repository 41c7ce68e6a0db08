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
