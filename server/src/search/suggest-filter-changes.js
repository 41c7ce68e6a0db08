import { VACANCY_TYPES } from "@aflos/rules/enums";
import { DEFAULT_FILTERS, listActiveFilters, toggleType } from "@aflos/rules/search-filters";
import { countVacancies } from "./count-vacancies.js";
import { findNarrowestValue } from "./queries.js";

function suggestExtraType(selectedTypes, countByType) {
  const [bestType] = VACANCY_TYPES.toSorted((a, b) => countByType[b] - countByType[a]);
  const types = toggleType(selectedTypes, bestType);
  return { filter: "types", changes: { types }, count: countByType[bestType] };
}

async function suggestWiderValue({ db, clock }, { caller, filters }, filterName) {
  const widestFilters = { ...filters, [filterName]: DEFAULT_FILTERS[filterName] };
  const search = { now: clock.now(), locum: caller, filters: widestFilters };
  const { value, count = 0 } = (await findNarrowestValue(db, search, filterName)) ?? {};
  return { filter: filterName, changes: { [filterName]: value }, count };
}

async function suggestReset(context, caller) {
  const { total } = await countVacancies(context, { caller, filters: DEFAULT_FILTERS });
  return { filter: "all", changes: DEFAULT_FILTERS, count: total };
}

function findsVacancies(suggestion) {
  return suggestion.count > 0;
}

/**
 * For a search without results, resolves with the smallest change of each filter that finds any.
 * If no single change does, the only suggestion is to reset all filters.
 */
export async function suggestFilterChanges(context, { caller, filters }) {
  const { total, byType } = await countVacancies(context, { caller, filters });
  if (total > 0) return [];

  const singleChanges = await Promise.all(
    listActiveFilters(filters).map((filterName) =>
      filterName === "types"
        ? suggestExtraType(filters.types, byType)
        : suggestWiderValue(context, { caller, filters }, filterName),
    ),
  );
  if (singleChanges.some(findsVacancies)) return singleChanges.filter(findsVacancies);
  return [await suggestReset(context, caller)].filter(findsVacancies);
}
