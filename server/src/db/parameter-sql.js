/**
 * A parameter whose value the planner cannot see. PostgreSQL then reuses one plan for a prepared
 * statement, which matters where planning takes longer than running.
 */
export function buildOpaqueParameterSql(position, type) {
  return `(SELECT $${position}::${type})::${type}`;
}
