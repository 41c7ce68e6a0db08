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
