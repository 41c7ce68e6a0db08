// In this file, `vacancy` names a relation with lat and lng, and `locum` one with home_lat and
// home_lng.
const EARTH_RADIUS_KM = 6371;
// Rounded down, so that a bounding box is never too small.
const KM_PER_DEGREE = 111;

/** The haversine distance in whole km, rounded half up; NULL if the locum has no home. */
export function buildDistanceSql({ vacancy, locum }) {
  const haversine = `(
    1 - cos(radians(${vacancy}.lat - ${locum}.home_lat))
    + cos(radians(${locum}.home_lat)) * cos(radians(${vacancy}.lat))
      * (1 - cos(radians(${vacancy}.lng - ${locum}.home_lng)))
  ) / 2`;
  // round() of a float rounds half to even, hence floor.
  return `
    CASE WHEN ${locum}.home_lat IS NOT NULL
      THEN floor(2 * ${EARTH_RADIUS_KM} * asin(least(1, sqrt(${haversine}))) + 0.5)::integer
    END`;
}

/**
 * True for a square that holds every vacancy within the SQL expression `maxDistanceKm` (200 or
 * less); unbounded if that or the home is NULL. An index evaluates it before any trigonometry.
 */
export function buildBoundingBoxSql({ vacancy, locum, maxDistanceKm }) {
  const latMargin = `((${maxDistanceKm}::float8 + 0.5) / ${KM_PER_DEGREE})`;
  // NULL where the box could wrap around a pole or the antimeridian.
  const lngMargin = `
    CASE WHEN abs(${locum}.home_lat) < 80 AND abs(${locum}.home_lng) < 160
      THEN ${latMargin} / cos(radians(abs(${locum}.home_lat) + ${latMargin}))
    END`;
  return `
    ${vacancy}.lat >= coalesce(${locum}.home_lat - ${latMargin}, -90)
    AND ${vacancy}.lat <= coalesce(${locum}.home_lat + ${latMargin}, 90)
    AND ${vacancy}.lng >= coalesce(${locum}.home_lng - ${lngMargin}, -180)
    AND ${vacancy}.lng <= coalesce(${locum}.home_lng + ${lngMargin}, 180)`;
}
