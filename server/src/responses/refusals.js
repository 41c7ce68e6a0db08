import { ApiError } from "../http/api-error.js";

/** Refuses if the terms have changed since `seenVersion`. Other edits need no new agreement. */
export function requireCurrentTerms(vacancy, seenVersion = vacancy.version) {
  if (seenVersion < vacancy.termsVersion || seenVersion > vacancy.version) {
    throw new ApiError(422, "terms_changed");
  }
}

/** `refusal` is an error code from rules/response-moves.js, or null. */
export function throwIfRefused(refusal) {
  if (refusal) throw new ApiError(refusal === "vacancy_unavailable" ? 409 : 422, refusal);
}
