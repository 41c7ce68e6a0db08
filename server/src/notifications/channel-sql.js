/**
 * Returns a join that yields a row with `channel` for each channel that reaches a user.
 * `users` and `preferences` must be in scope; `isAlwaysMailed` is an SQL expression.
 */
export function joinEnabledChannelsSql({ isAlwaysMailed = "false" } = {}) {
  return `
    JOIN (VALUES ('email'), ('push')) AS channels (channel)
      ON users.deleted_at IS NULL AND users.suspended_at IS NULL
     AND CASE channels.channel
           WHEN 'email' THEN preferences.notify_email OR ${isAlwaysMailed}
           ELSE preferences.notify_push
                AND EXISTS (SELECT FROM device_tokens WHERE device_tokens.user_id = users.id)
         END`;
}
