/** Inserts a confirmed account with default preferences and resolves with its id. */
export async function insertUser(db, user, now) {
  const { id } = await db.queryRow(
    `WITH new_user AS (
       INSERT INTO users (email, password_hash, display_name, roles, language, practice_name,
                          big_number, phone, home_text, home_lat, home_lng, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       RETURNING id
     )
     INSERT INTO preferences (user_id) SELECT id FROM new_user RETURNING user_id AS id`,
    [
      user.email,
      user.passwordHash,
      user.displayName,
      user.roles,
      user.language,
      user.practiceName,
      user.bigNumber,
      user.phone,
      user.homeText,
      user.homeLat,
      user.homeLng,
      now,
    ],
  );
  return id;
}
