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
  -- Type, location, times and rate at confirmed_version, to show what an edit has changed.
  confirmed_terms jsonb,
  booked_period tstzrange,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  viewed_at timestamptz(3),
  -- Stays set when a booking ends, which distinguishes a release from a decline.
  accepted_at timestamptz(3),
  end_reason text CHECK (char_length(end_reason) BETWEEN 1 AND 500),
  CONSTRAINT one_response_per_locum UNIQUE (locum_id, vacancy_id),
  CONSTRAINT booking_has_period CHECK ((status = 'accepted') = (booked_period IS NOT NULL)),
  CONSTRAINT no_double_booking EXCLUDE USING gist (locum_id WITH =, booked_period WITH &&)
    WHERE (status = 'accepted')
);
CREATE INDEX responses_by_vacancy ON responses (vacancy_id, status);

CREATE TABLE calendar_links (
  user_id bigint PRIMARY KEY REFERENCES users,
  -- A link holds this nonce and its signature by SECRET, so a dump alone yields no usable link.
  nonce text NOT NULL UNIQUE
);

-- responses.booked_period, vacancies.positions_filled and the choice between 'open' and 'filled'
-- are derived by the triggers below; a value that a statement supplies for them is replaced.

CREATE FUNCTION derive_booked_period() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.booked_period := NULL;
  IF NEW.status = 'accepted' THEN
    SELECT tstzrange(start_at, end_at) INTO NEW.booked_period
    FROM vacancies WHERE id = NEW.vacancy_id FOR NO KEY UPDATE;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER derive_booked_period BEFORE INSERT OR UPDATE ON responses
  FOR EACH ROW EXECUTE FUNCTION derive_booked_period();

-- Runs with the vacancy row locked, so the count includes every committed booking.
CREATE FUNCTION derive_positions_filled() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- With the status in WHERE, the planner may scan every booking through no_double_booking.
  SELECT count(*) FILTER (WHERE status = 'accepted') INTO NEW.positions_filled
  FROM responses WHERE vacancy_id = NEW.id;
  IF NEW.status IN ('open', 'filled') THEN
    NEW.status := CASE WHEN NEW.positions_filled < NEW.positions THEN 'open' ELSE 'filled' END;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER derive_positions_filled
  BEFORE INSERT OR UPDATE OF positions, positions_filled, status ON vacancies
  FOR EACH ROW EXECUTE FUNCTION derive_positions_filled();

CREATE FUNCTION recount_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'accepted' IN (OLD.status, NEW.status) THEN
    -- The assignment only fires derive_positions_filled.
    UPDATE vacancies SET positions_filled = positions_filled
    WHERE id IN (OLD.vacancy_id, NEW.vacancy_id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER recount_bookings AFTER INSERT OR DELETE OR UPDATE OF status, vacancy_id ON responses
  FOR EACH ROW EXECUTE FUNCTION recount_bookings();

CREATE FUNCTION reject_booked_time_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING
    CONSTRAINT = 'booked_time_is_fixed',
    MESSAGE = format('Vacancy %s has a booking, so start_at and end_at cannot change', OLD.id);
END $$;

CREATE TRIGGER booked_time_is_fixed BEFORE UPDATE OF start_at, end_at ON vacancies
  FOR EACH ROW
  WHEN (OLD.positions_filled > 0 AND (OLD.start_at, OLD.end_at) <> (NEW.start_at, NEW.end_at))
  EXECUTE FUNCTION reject_booked_time_change();
