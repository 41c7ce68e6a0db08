export function insertVerification(db, { tokenHash, purpose, email, codeHash }, now) {
  return db.execute(
    `INSERT INTO email_verifications (token_hash, purpose, email, code_hash, code_sent_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [tokenHash, purpose, email, codeHash, now],
  );
}

export function findVerification(db, { tokenHash, purpose }) {
  return db.queryRow(
    `SELECT token_hash, purpose, email FROM email_verifications
     WHERE token_hash = $1 AND purpose = $2`,
    [tokenHash, purpose],
  );
}

export function replaceCode(db, { tokenHash, codeHash }, now) {
  return db.execute(
    `UPDATE email_verifications SET code_hash = $2, code_sent_at = $3, attempt_count = 0
     WHERE token_hash = $1`,
    [tokenHash, codeHash, now],
  );
}

export function recordCodeAttempt(db, { tokenHash, codeHash }) {
  return db.queryRow(
    `UPDATE email_verifications SET attempt_count = attempt_count + 1 WHERE token_hash = $1
     RETURNING attempt_count, code_sent_at, code_hash = $2 AS is_correct`,
    [tokenHash, codeHash],
  );
}

/** Resolves with the deleted row, which for a sign-up includes the details of the account. */
export function deleteVerification(transaction, tokenHash) {
  return transaction.queryRow(
    `WITH deleted AS (
       DELETE FROM email_verifications WHERE token_hash = $1 RETURNING token_hash, email
     )
     SELECT email, password_hash, display_name, roles, practice_name
     FROM deleted LEFT JOIN unconfirmed_sign_ups USING (token_hash)`,
    [tokenHash],
  );
}

export function deleteVerificationsOfEmail(transaction, email) {
  // A locked row is already being deleted, by a transaction that may be waiting for this one.
  return transaction.execute(
    `DELETE FROM email_verifications WHERE token_hash IN (
       SELECT token_hash FROM email_verifications WHERE email = $1 FOR UPDATE SKIP LOCKED
     )`,
    [email],
  );
}

export function deleteVerificationsBefore(db, codeSentAt) {
  return db.execute("DELETE FROM email_verifications WHERE code_sent_at <= $1", [codeSentAt]);
}

export function insertUnconfirmedSignUp(transaction, tokenHash, signUp) {
  return transaction.execute(
    `INSERT INTO unconfirmed_sign_ups (token_hash, password_hash, display_name, roles, practice_name)
     VALUES ($1, $2, $3, $4, $5)`,
    [tokenHash, signUp.passwordHash, signUp.displayName, signUp.roles, signUp.practiceName],
  );
}
