// In this file, `user` names a relation of users.

export function isActiveUserSql(user) {
  return `${user}.deleted_at IS NULL AND ${user}.suspended_at IS NULL`;
}

/** The name under which a client is shown. It is NULL only for a deleted account. */
export function buildPracticeNameSql(user) {
  return `coalesce(${user}.practice_name, ${user}.display_name)`;
}
