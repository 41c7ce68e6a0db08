/** A refusal. The caller receives `code` and the text `errors.<code>`, filled with `params`. */
export class ApiError extends Error {
  constructor(status, code, { params, issues, retryAfterSeconds } = {}) {
    super(`Request refused with status ${status}: ${code}`);
    this.status = status;
    this.code = code;
    this.params = params;
    this.issues = issues;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `record`, or throws the 404 for a record that is missing or hidden from the caller. */
export function requireFound(record) {
  if (!record) throw new ApiError(404, "not_found");
  return record;
}
