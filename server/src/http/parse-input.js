import { createIssue, validateInput } from "@aflos/rules/field-errors";
import { ApiError } from "./api-error.js";

function createInputError(issues) {
  return new ApiError(400, "invalid_input", { issues });
}

/** Returns the 400 that shows the text `validation.<key>` on `field`. */
export function createFieldError(field, key) {
  return createInputError([createIssue(field, key)]);
}

export function requireNoIssues(issues) {
  if (issues.length > 0) throw createInputError(issues);
}

/** Returns the parsed `input`, or throws the 400 that has a sentence for each invalid field. */
export function parseInput(schema, input) {
  const { data, issues } = validateInput(schema, input);
  if (issues) throw createInputError(issues);
  return data;
}
