// A deleted user has no preferences, and a suspended one no device tokens. The bookings of a
// suspended user stand, so the notices that are always mailed still reach them.
export const ACCEPTS_EMAIL_SQL = "(preferences.notify_email AND users.suspended_at IS NULL)";

/**
 * Returns a join that yields a row with `channel` for each channel that reaches a user.
 * `users` and `preferences` must be in scope; `isAlwaysMailed` is an SQL expression.
 */
export function joinEnabledChannelsSql({ isAlwaysMailed = "false" } = {}) {
  return `
    JOIN (VALUES ('email'), ('push')) AS channels (channel)
      ON CASE channels.channel
        WHEN 'email' THEN ${ACCEPTS_EMAIL_SQL} OR ${isAlwaysMailed}
        ELSE preferences.notify_push
          AND EXISTS (SELECT FROM device_tokens WHERE device_tokens.user_id = users.id)
      END`;
}
