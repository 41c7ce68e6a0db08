import { ApiError } from "../http/api-error.js";

/** Returns the 400 that shows the text `validation.<key>` on `field`. */
export function createFieldError(field, key) {
  const issues = [{ path: [field], message: `validation.${key}` }];
  return new ApiError(400, "invalid_input", { issues });
}
