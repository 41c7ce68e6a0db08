CREATE TABLE conversations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  vacancy_id bigint NOT NULL REFERENCES vacancies,
  locum_id bigint NOT NULL REFERENCES users,
  client_id bigint NOT NULL REFERENCES users,
  -- Raising last_seq locks this row, so messages commit in seq order and without gaps.
  last_seq integer NOT NULL DEFAULT 0,
  CONSTRAINT one_conversation_per_locum UNIQUE (vacancy_id, locum_id),
  CONSTRAINT parties_differ CHECK (locum_id <> client_id)
) WITH (fillfactor = 90);

-- Each party's own state of a conversation. last_message_at is null until there is a message.
CREATE TABLE conversation_members (
  conversation_id bigint NOT NULL REFERENCES conversations,
  user_id bigint NOT NULL REFERENCES users,
  last_message_at timestamptz(3),
  read_seq integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_inbox
  ON conversation_members (user_id, last_message_at, conversation_id)
  WHERE last_message_at IS NOT NULL;
CREATE INDEX conversation_members_unread ON conversation_members (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
  id bigint GENERATED ALWAYS AS IDENTITY,
  conversation_id bigint NOT NULL REFERENCES conversations,
  -- Always a party of the conversation. A foreign key would lock the user after the
  -- conversation, against the lock order.
  sender_id bigint NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  seq integer NOT NULL CHECK (seq >= 1),
  kind text NOT NULL DEFAULT 'text' CHECK (
    kind IN ('text', 'responded', 'accepted', 'declined', 'withdrawn', 'released', 'confirmed')
  ),
  body text NOT NULL CHECK (char_length(body) <= 2000),
  idempotency_key text,
  PRIMARY KEY (conversation_id, seq),
  CONSTRAINT text_has_body CHECK (kind <> 'text' OR body <> '')
);
CREATE UNIQUE INDEX one_message_per_key ON messages (sender_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;

-- Counts a sender's messages per minute. Unlogged, because a crash may reset the counts.
CREATE UNLOGGED TABLE message_rate_windows (
  user_id bigint PRIMARY KEY,
  ends_at timestamptz(3) NOT NULL,
  message_count integer NOT NULL
) WITH (fillfactor = 70);

-- Required by @socket.io/postgres-adapter for payloads that exceed NOTIFY's size limit.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
