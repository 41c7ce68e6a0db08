import { describeIssues, validateInput } from "@aflos/rules/field-errors";
import { filterFormSchema } from "@aflos/rules/schemas/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebouncedValue } from "./useDebouncedValue";
import { useVacancyCounts } from "./useSearch";

const COUNT_DELAY_MS = 120;

function omitFields(record, names) {
  return Object.fromEntries(Object.entries(record).filter(([name]) => !names.includes(name)));
}

/**
 * The state of FilterFields. Every valid change goes to `onChange` at once; `inputs` holds what
 * was entered by hand, so that an invalid value stays on screen beside its error.
 */
export function useFilterForm(filters, onChange) {
  const { t } = useTranslation();
  const [inputs, setInputs] = useState({});
  const countedFilters = useDebouncedValue(filters, COUNT_DELAY_MS);
  const { data: counts } = useVacancyCounts(countedFilters);
  const { issues } = validateInput(filterFormSchema, { ...filters, ...inputs });
  const errors = issues ? describeIssues(issues, t) : {};

  return {
    filters,
    countedFilters,
    counts,
    inputs,
    errors,
    isValid: !issues,

    changeFilters(changes) {
      setInputs((current) => omitFields(current, Object.keys(changes)));
      onChange(changes);
    },

    changeInput(name, input) {
      setInputs((current) => ({ ...current, [name]: input }));
      const { data } = validateInput(filterFormSchema, { ...filters, [name]: input });
      if (data) onChange({ [name]: data[name] });
    },

    finishInput(name) {
      if (!errors[name]) setInputs((current) => omitFields(current, [name]));
    },
  };
}
