CREATE TABLE blocks (
  blocker_id bigint NOT NULL REFERENCES users,
  blocked_id bigint NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

-- conversation_id is null when the posting itself is reported.
CREATE TABLE reports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reporter_id bigint NOT NULL REFERENCES users,
  reported_id bigint NOT NULL REFERENCES users,
  vacancy_id bigint NOT NULL REFERENCES vacancies,
  conversation_id bigint REFERENCES conversations,
  reason text NOT NULL
    CHECK (reason IN ('spam', 'misleading', 'abusive', 'patient_details', 'other')),
  explanation text NOT NULL CHECK (char_length(explanation) <= 500),
  created_at timestamptz(3) NOT NULL,
  -- The time of the next attempt to mail the operator; null once that has succeeded.
  mail_due_at timestamptz(3)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id, created_at);
CREATE INDEX reports_by_mail_due_time ON reports (mail_due_at) WHERE mail_due_at IS NOT NULL;
