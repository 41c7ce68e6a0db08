CREATE TABLE preferences (
  user_id bigint PRIMARY KEY REFERENCES users,
  types text[] NOT NULL DEFAULT '{}'
    CHECK (types <@ ARRAY['evening', 'night', 'weekend_day', 'weekend_night', 'other']),
  max_distance_km smallint NOT NULL DEFAULT 200 CHECK (max_distance_km BETWEEN 5 AND 200),
  date_from date,
  min_positions smallint NOT NULL DEFAULT 1 CHECK (min_positions BETWEEN 1 AND 10),
  min_rate numeric(5, 2) NOT NULL DEFAULT 0 CHECK (min_rate BETWEEN 0 AND 300),
  notify_email boolean NOT NULL DEFAULT true,
  notify_push boolean NOT NULL DEFAULT false
);

-- The match rule scans up to all open vacancies or all locums. Both of its sides are therefore
-- also stored as fixed-width numbers, which compare several times faster than the originals.

-- A point on earth as a unit vector. The dot product of two is the cosine of their central angle.
CREATE FUNCTION get_unit_x(lat float8, lng float8) RETURNS float8 IMMUTABLE PARALLEL SAFE
  RETURN cos(radians(lat)) * cos(radians(lng));
CREATE FUNCTION get_unit_y(lat float8, lng float8) RETURNS float8 IMMUTABLE PARALLEL SAFE
  RETURN cos(radians(lat)) * sin(radians(lng));
CREATE FUNCTION get_unit_z(lat float8) RETURNS float8 IMMUTABLE PARALLEL SAFE
  RETURN sin(radians(lat));
CREATE FUNCTION get_earth_radius_km() RETURNS float8 IMMUTABLE PARALLEL SAFE RETURN 6371;

CREATE FUNCTION get_type_bit(type text) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN 1 << array_position('{evening, night, weekend_day, weekend_night, other}'::text[], type);
-- An empty list admits every type.
CREATE FUNCTION get_type_mask(types text[]) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN (SELECT coalesce(bit_or(get_type_bit(type)), -1) FROM unnest(types) AS type);

CREATE FUNCTION get_dutch_day_start(day date) RETURNS timestamptz IMMUTABLE PARALLEL SAFE
  RETURN day::timestamp AT TIME ZONE 'Europe/Amsterdam';

ALTER TABLE vacancies
  ADD x float8 NOT NULL GENERATED ALWAYS AS (get_unit_x(lat, lng)) STORED,
  ADD y float8 NOT NULL GENERATED ALWAYS AS (get_unit_y(lat, lng)) STORED,
  ADD z float8 NOT NULL GENERATED ALWAYS AS (get_unit_z(lat)) STORED,
  ADD rate_cents integer NOT NULL GENERATED ALWAYS AS (rate_per_hour * 100) STORED,
  ADD type_bit integer GENERATED ALWAYS AS (get_type_bit(type)) STORED,
  ADD positions_left integer NOT NULL GENERATED ALWAYS AS (positions - positions_filled) STORED;

-- One index per sort order, each with every column of the match rule, so that finding a page or a
-- count reads no table rows. They are key columns because only those filter before the heap fetch
-- that a recently edited row needs. There is no index that starts with x: with one, the planner
-- sorts every match to return one page.
CREATE INDEX open_vacancies_by_creation ON vacancies (
  created_at DESC, id DESC,
  y, x, z, start_at, end_at, client_id, rate_cents, positions_left, type_bit
) WHERE status = 'open';

CREATE INDEX open_vacancies_by_start ON vacancies (
  start_at, id,
  y, x, z, end_at, client_id, rate_cents, positions_left, type_bit
) WHERE status = 'open';

CREATE INDEX open_vacancies_by_rate ON vacancies (
  (-rate_cents), start_at, id,
  y, x, z, end_at, client_id, rate_cents, positions_left, type_bit
) WHERE status = 'open';

-- A user's home and wishes, derived from users and preferences by the triggers below.
CREATE TABLE match_criteria (
  user_id bigint PRIMARY KEY REFERENCES preferences ON DELETE CASCADE,
  home_x float8,
  home_y float8,
  home_z float8,
  min_cosine float8 NOT NULL,
  min_start_at timestamptz NOT NULL,
  min_rate_cents integer NOT NULL,
  type_mask integer NOT NULL,
  min_positions integer NOT NULL,
  is_active_locum boolean NOT NULL
);

-- Returns one row. A search calls it with its filters; a NULL home, distance or date sets no limit.
CREATE FUNCTION build_match_criteria(
  user_id bigint, home_lat float8, home_lng float8, types text[], max_distance_km integer,
  date_from date, min_positions integer, min_rate numeric, is_active_locum boolean
) RETURNS SETOF match_criteria IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
  SELECT user_id,
         get_unit_x(home_lat, home_lng), get_unit_y(home_lat, home_lng), get_unit_z(home_lat),
         -- A distance is rounded half up before it is compared.
         coalesce(cos((max_distance_km + 0.5) / get_earth_radius_km()), '-infinity'),
         coalesce(get_dutch_day_start(date_from), '-infinity'),
         (min_rate * 100)::integer,
         get_type_mask(types),
         min_positions,
         is_active_locum;
END;

CREATE FUNCTION derive_match_criteria() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM match_criteria WHERE user_id = NEW.user_id;
  INSERT INTO match_criteria
  SELECT criteria.*
  FROM users, build_match_criteria(
    id, home_lat, home_lng, NEW.types, NEW.max_distance_km, NEW.date_from, NEW.min_positions,
    NEW.min_rate, 'locum' = ANY (roles) AND suspended_at IS NULL
  ) AS criteria
  WHERE id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER derive_match_criteria
  AFTER INSERT OR UPDATE OF types, max_distance_km, date_from, min_positions, min_rate ON preferences
  FOR EACH ROW EXECUTE FUNCTION derive_match_criteria();

CREATE FUNCTION refresh_match_criteria() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Fires derive_match_criteria. The row lock orders this with a concurrent change of the wishes.
  UPDATE preferences SET types = types WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_match_criteria AFTER UPDATE OF home_lat, home_lng, roles, suspended_at ON users
  FOR EACH ROW EXECUTE FUNCTION refresh_match_criteria();
