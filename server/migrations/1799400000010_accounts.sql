-- A deleted account keeps its row, emptied, so that its messages and bookings keep a reference.
CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  auth_subject uuid NOT NULL DEFAULT gen_random_uuid(),
  email text CHECK (email = lower(email)),
  password_hash text,
  display_name text CHECK (char_length(display_name) BETWEEN 1 AND 100),
  roles text[] NOT NULL CHECK (roles <@ ARRAY['locum', 'client']),
  language text NOT NULL CHECK (language IN ('en', 'nl')),
  home_text text CHECK (char_length(home_text) <= 200),
  home_lat double precision CHECK (home_lat BETWEEN -90 AND 90),
  home_lng double precision CHECK (home_lng BETWEEN -180 AND 180),
  big_number text CHECK (big_number ~ '^[0-9]{11}$'),
  practice_name text CHECK (char_length(practice_name) BETWEEN 1 AND 100),
  phone text,
  created_at timestamptz(3) NOT NULL,
  suspended_at timestamptz(3),
  deleted_at timestamptz(3),
  CONSTRAINT home_is_complete CHECK ((home_lat IS NULL) = (home_lng IS NULL)),
  CONSTRAINT existing_user_is_complete CHECK (
    deleted_at IS NOT NULL
    OR (num_nulls(email, password_hash, display_name) = 0 AND cardinality(roles) > 0)
  ),
  CONSTRAINT deleted_user_is_anonymous CHECK (
    deleted_at IS NULL
    OR num_nonnulls(
      email, password_hash, display_name, home_text, home_lat, big_number, practice_name, phone
    ) = 0
  )
);

-- Partial, because changing a column of a full unique index waits for foreign-key locks on the row.
-- A deletion would then deadlock with a request that holds such a lock and waits for that deletion.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX users_auth_subject_key ON users (auth_subject) WHERE deleted_at IS NULL;

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX access_tokens_by_user ON access_tokens (user_id);
CREATE INDEX access_tokens_by_expiry ON access_tokens (expires_at);

CREATE TABLE idempotency_keys (
  user_id bigint NOT NULL REFERENCES users,
  key text NOT NULL,
  payload_hash bytea NOT NULL,
  record_ids bigint[],
  PRIMARY KEY (user_id, key)
);

-- The table layout of rate-limiter-flexible; expire is in epoch milliseconds.
CREATE TABLE account_rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- One browser's attempt to prove that it owns an address; token_hash is the hash of its cookie.
-- A code works only for the attempt that it was mailed for, so attempts cannot affect each other.
CREATE TABLE email_verifications (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('signUp', 'passwordReset')),
  email text NOT NULL CHECK (email = lower(email)),
  -- Null when the mail held no code; such an attempt looks the same but cannot succeed.
  code_hash bytea,
  code_sent_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);
CREATE INDEX email_verifications_by_email ON email_verifications (email);

CREATE TABLE unconfirmed_sign_ups (
  token_hash bytea PRIMARY KEY REFERENCES email_verifications ON DELETE CASCADE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  roles text[] NOT NULL,
  practice_name text
);
