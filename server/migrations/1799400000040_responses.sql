CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE responses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  vacancy_id bigint NOT NULL REFERENCES vacancies,
  locum_id bigint NOT NULL REFERENCES users,
  message text CHECK (char_length(message) BETWEEN 1 AND 1000),
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'viewed', 'accepted', 'declined', 'withdrawn')),
  -- The vacancy version that the locum last agreed to; compare with vacancies.terms_version.
  confirmed_version integer NOT NULL,
  booked_period tstzrange,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  CONSTRAINT one_response_per_locum UNIQUE (locum_id, vacancy_id),
  CONSTRAINT booking_has_period CHECK ((status = 'accepted') = (booked_period IS NOT NULL)),
  CONSTRAINT no_double_booking EXCLUDE USING gist (locum_id WITH =, booked_period WITH &&)
    WHERE (status = 'accepted')
);
CREATE INDEX responses_by_vacancy ON responses (vacancy_id, status);
