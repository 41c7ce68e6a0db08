import { VACANCY_TYPES } from "@aflos/rules/enums";
import { countMatchesByType } from "./queries.js";

export async function countVacancies({ db, clock }, { caller, filters }) {
  const search = { now: clock.now(), locum: caller, filters: { ...filters, types: [] } };
  const byType = await countMatchesByType(db, search);

  const selectedTypes = filters.types.length > 0 ? filters.types : VACANCY_TYPES;
  return { total: selectedTypes.reduce((sum, type) => sum + byType[type], 0), byType };
}
