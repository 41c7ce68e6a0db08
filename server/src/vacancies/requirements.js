import { isActive } from "@aflos/rules/postings";
import { ApiError } from "../http/api-error.js";

export function requireActive(vacancy, now) {
  if (!isActive(vacancy, now)) throw new ApiError(409, "vacancy_unavailable");
}

/** `version` is the one that the client saw; it is optional. */
export function requireCurrentVersion(vacancy, version) {
  if (version !== undefined && version !== vacancy.version) {
    throw new ApiError(422, "posting_changed");
  }
}
