import { validateInput } from "@aflos/rules/field-errors";
import { ApiError } from "./api-error.js";

/** Returns the parsed `input`, or throws the 400 that has a sentence for each invalid field. */
export function parseInput(schema, input) {
  const { data, issues } = validateInput(schema, input);
  if (issues) throw new ApiError(400, "invalid_input", { issues });
  return data;
}
