import { describeIssues, validateInput } from "@aflos/rules/field-errors";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showErrorToast } from "@/services/toasts";

function validateValues(schema, values, t) {
  const { data, issues } = validateInput(schema, values);
  if (!issues) return { values: data, errors: {} };
  const errors = Object.entries(describeIssues(issues, t)).map(([name, message]) => [
    name,
    { type: "validate", message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
}

/** react-hook-form's useForm, validated by a zod `schema` with the sentences that the server uses. */
export function useSchemaForm(schema, options) {
  const { t } = useTranslation();
  return useForm({ resolver: (values) => validateValues(schema, values, t), ...options });
}

/** Shows the server's field errors beside their fields in `form`, and any other error as a toast. */
export function showSubmitError(form, error) {
  const values = form.getValues();
  const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => name in values);
  if (fieldErrors.length === 0) showErrorToast(error);
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name, { type: "server", message }, { shouldFocus: index === 0 }),
  );
}
