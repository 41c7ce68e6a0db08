-- A device token ends with the access token that registered it.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id bigint NOT NULL REFERENCES users,
  access_token_hash bytea NOT NULL REFERENCES access_tokens ON DELETE CASCADE,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX device_tokens_by_user ON device_tokens (user_id);
CREATE INDEX device_tokens_by_access_token ON device_tokens (access_token_hash);

-- Vacancies that became open together and whose matching locums are still to be found.
-- A run has a row per segment, a fixed range of user ids, so that sending starts after the first.
CREATE TABLE alert_runs (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  vacancy_ids bigint[] NOT NULL,
  segment integer NOT NULL
);

-- alert_log, alert_counts and deliveries have no foreign keys to users or vacancies: those rows
-- are never deleted, and the checks would lock every recipient of a run.
CREATE TABLE alert_log (
  id bigint GENERATED ALWAYS AS IDENTITY,
  vacancy_id bigint NOT NULL,
  user_id bigint NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'push')),
  result text NOT NULL DEFAULT 'pending' CHECK (result IN ('pending', 'sent', 'failed')),
  sent_at timestamptz(3),
  PRIMARY KEY (vacancy_id, user_id, channel)
);
CREATE INDEX alert_log_by_user ON alert_log (user_id);

CREATE TABLE alert_counts (
  vacancy_id bigint NOT NULL,
  segment integer NOT NULL,
  locum_count integer NOT NULL,
  PRIMARY KEY (vacancy_id, segment)
);

-- A row lasts from a user's first unread message until they read the conversation.
-- due_at becomes null once the notice is in deliveries.
CREATE TABLE message_notices (
  conversation_id bigint NOT NULL,
  user_id bigint NOT NULL,
  due_at timestamptz(3),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX message_notices_by_due_time ON message_notices (due_at) WHERE due_at IS NOT NULL;

-- One mail or push that is still to be sent. It holds ids only and is rendered at send time.
CREATE TABLE deliveries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'push')),
  kind text NOT NULL,
  is_alert boolean NOT NULL GENERATED ALWAYS AS (kind = 'alert') STORED,
  vacancy_ids bigint[] NOT NULL,
  locum_id bigint,
  conversation_id bigint,
  attempt_count integer NOT NULL DEFAULT 0,
  due_at timestamptz(3) NOT NULL DEFAULT '-infinity',
  -- Set while a process is sending. It is in database time, which all processes share.
  leased_until timestamptz(3),
  -- Reading a conversation cancels its unsent notice.
  FOREIGN KEY (conversation_id, user_id) REFERENCES message_notices ON DELETE CASCADE
);
CREATE INDEX pending_deliveries ON deliveries (channel, is_alert, due_at, id)
  WHERE leased_until IS NULL;
CREATE INDEX leased_deliveries ON deliveries (leased_until) WHERE leased_until IS NOT NULL;
CREATE INDEX deliveries_by_user ON deliveries (user_id);
