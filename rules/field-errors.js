function describeIssue(issue, t) {
  // A schema names its own sentence by using a text key as the zod message.
  if (issue.message.startsWith("validation.")) return t(issue.message, issue.params);
  if (issue.input === undefined) return t("validation.required");
  if (issue.code === "invalid_value") {
    return t("validation.oneOf", { options: issue.values.join(", ") });
  }
  return t("validation.invalid");
}

function listFieldErrors(issue, t) {
  if (issue.code === "unrecognized_keys" && issue.path.length === 0) {
    return issue.keys.map((key) => [key, t("validation.unknownField")]);
  }
  return [[issue.path[0] ?? "body", describeIssue(issue, t)]];
}

/** Returns an issue for describeIssues whose sentence is the text `validation.<key>`. */
export function createIssue(field, key, params) {
  return { path: [field], message: `validation.${key}`, params };
}

/** Parses `input` and returns `{ data }`, or `{ issues }` for describeIssues. */
export function validateInput(schema, input) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  return { data, issues: error?.issues };
}

/** Maps each invalid field's name to the sentence for its first issue. */
export function describeIssues(issues, t) {
  const sentenceByField = new Map();
  for (const [field, sentence] of issues.flatMap((issue) => listFieldErrors(issue, t))) {
    if (!sentenceByField.has(field)) sentenceByField.set(field, sentence);
  }
  return Object.fromEntries(sentenceByField);
}
