const PREFERENCE_COLUMNS = `
  user_id, types, max_distance_km, min_rate, date_from, min_positions, notify_email, notify_push`;

export function selectPreferences(db, userId) {
  return db.queryRow(`SELECT ${PREFERENCE_COLUMNS} FROM preferences WHERE user_id = $1`, [userId]);
}

/** A field that `changes` omits keeps its value; `dateFrom: null` clears the date. */
export function updatePreferences(db, userId, changes) {
  return db.queryRow(
    `UPDATE preferences
     SET types = coalesce($2, types),
         max_distance_km = coalesce($3, max_distance_km),
         min_rate = coalesce($4, min_rate),
         min_positions = coalesce($5, min_positions),
         notify_email = coalesce($6, notify_email),
         notify_push = coalesce($7, notify_push),
         date_from = CASE WHEN $8 THEN $9 ELSE date_from END
     WHERE user_id = $1
     RETURNING ${PREFERENCE_COLUMNS}`,
    [
      userId,
      changes.types,
      changes.maxDistanceKm,
      changes.minRate,
      changes.minPositions,
      changes.notifyEmail,
      changes.notifyPush,
      changes.dateFrom !== undefined,
      changes.dateFrom,
    ],
  );
}
