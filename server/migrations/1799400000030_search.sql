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

-- One index per sort order, each with every column of the match rule, so that finding a page or a
-- count reads no table rows. They are key columns because only those filter before the heap fetch
-- that a recently edited row needs. There is no index that starts with lat: with one, the planner
-- sorts every match to return one page.
CREATE INDEX open_vacancies_by_creation ON vacancies (
  created_at DESC, id DESC,
  lat, lng, start_at, end_at, client_id, positions, positions_filled, rate_per_hour, type
) WHERE status = 'open';

CREATE INDEX open_vacancies_by_start ON vacancies (
  start_at, id,
  lat, lng, end_at, client_id, positions, positions_filled, rate_per_hour, type
) WHERE status = 'open';

CREATE INDEX open_vacancies_by_rate ON vacancies (
  (-rate_per_hour), start_at, id,
  lat, lng, end_at, client_id, positions, positions_filled, rate_per_hour, type
) WHERE status = 'open';
