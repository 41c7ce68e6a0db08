CREATE TABLE vacancies (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  client_id bigint NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('evening', 'night', 'weekend_day', 'weekend_night', 'other')),
  location_text text NOT NULL CHECK (char_length(location_text) BETWEEN 1 AND 200),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  rate_per_hour numeric(5, 2) NOT NULL CHECK (rate_per_hour BETWEEN 1 AND 500),
  positions smallint NOT NULL CHECK (positions BETWEEN 1 AND 10),
  positions_filled smallint NOT NULL DEFAULT 0,
  explanation text NOT NULL DEFAULT '' CHECK (char_length(explanation) <= 2000),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'filled', 'closed', 'expired')),
  -- Every edit raises version. terms_version is the version of the last edit that changed
  -- time, location or type, or cut the rate.
  version integer NOT NULL DEFAULT 1,
  terms_version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- A deleted posting keeps its row, closed, for its responses and conversations.
  removed_at timestamptz(3),
  CONSTRAINT duration_is_valid CHECK (end_at > start_at AND end_at - start_at <= interval '72 hours'),
  CONSTRAINT not_overfilled CHECK (positions_filled BETWEEN 0 AND positions),
  CONSTRAINT open_has_a_position CHECK (status <> 'open' OR positions_filled < positions),
  CONSTRAINT filled_has_no_position CHECK (status <> 'filled' OR positions_filled = positions),
  CONSTRAINT removed_is_closed_and_empty CHECK (
    removed_at IS NULL OR (status = 'closed' AND positions_filled = 0)
  )
);
CREATE INDEX vacancies_by_client_and_end ON vacancies (client_id, end_at);
CREATE INDEX vacancies_by_client_and_creation ON vacancies (client_id, created_at);
CREATE INDEX open_vacancies_by_end ON vacancies (end_at) WHERE status = 'open';
