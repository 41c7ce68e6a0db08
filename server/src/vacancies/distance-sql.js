// In this file, `vacancy` names a relation with the unit vector x, y, z, and `criteria` one with
// home_x, home_y and home_z, such as match_criteria.

/** The columns of the unit vector of the SQL expressions `lat` and `lng`. */
export function selectUnitVectorSql({ lat, lng, prefix = "" }) {
  return `get_unit_x(${lat}, ${lng}) AS ${prefix}x, get_unit_y(${lat}, ${lng}) AS ${prefix}y,
          get_unit_z(${lat}) AS ${prefix}z`;
}

/** The cosine of the central angle between the vacancy and the home; NULL without a home. */
export function buildCosineSql({ vacancy, criteria }) {
  return `(${vacancy}.x * ${criteria}.home_x + ${vacancy}.y * ${criteria}.home_y
           + ${vacancy}.z * ${criteria}.home_z)`;
}

/** The haversine distance in whole km, rounded half up; NULL without a home. */
export function buildDistanceSql({ vacancy, criteria }) {
  // abs and least absorb rounding errors at 0 km and at the antipode.
  const haversine = `least(1, abs(1 - ${buildCosineSql({ vacancy, criteria })}) / 2)`;
  // round() of a float rounds half to even, hence floor.
  return `
    CASE WHEN ${criteria}.home_x IS NOT NULL
      THEN floor(2 * get_earth_radius_km() * asin(sqrt(${haversine})) + 0.5)::integer
    END`;
}

/** True for a box around every vacancy in reach, which an index evaluates before the match rule. */
export function buildBoundingBoxSql({ vacancy, criteria }) {
  // A chord is shorter than its arc, so no coordinate differs by more than the angle.
  const maxAngle = `acos(greatest(${criteria}.min_cosine, -1))`;
  const buildRangeSql = (axis) => `
    ${vacancy}.${axis} BETWEEN coalesce(${criteria}.home_${axis} - ${maxAngle}, -1)
                           AND coalesce(${criteria}.home_${axis} + ${maxAngle}, 1)`;
  return `${buildRangeSql("x")} AND ${buildRangeSql("y")}`;
}
