import {
  findBookingConflict,
  listChangedFields,
  listPeriodIssues,
  requiresConfirmation,
} from "@aflos/rules/postings";
import { countPositionsLeft } from "@aflos/rules/vacancy-status";
import { ApiError, requireFound } from "../http/api-error.js";
import { lockOwnVacancy, updateVacancyFields } from "./queries.js";
import { requireActive, requireCurrentVersion, requireNoIssues } from "./requirements.js";

function applyChanges(original, changes) {
  const edited = { ...original, ...changes, version: original.version + 1 };
  return {
    ...edited,
    status: countPositionsLeft(edited) > 0 ? "open" : "filled",
    termsVersion: requiresConfirmation(original, edited) ? edited.version : original.termsVersion,
  };
}

export async function editVacancy(context, transaction, { vacancyId, clientId, version, changes }) {
  const original = requireFound(await lockOwnVacancy(transaction, { vacancyId, clientId }));
  const now = context.clock.now();
  requireActive(original, now);
  requireCurrentVersion(original, version);

  const edited = applyChanges(original, changes);
  if (listChangedFields(original, edited).length === 0) return;
  const conflict = findBookingConflict(original, edited);
  if (conflict) throw new ApiError(422, conflict.code);
  requireNoIssues(listPeriodIssues(edited, { now, original }));

  await updateVacancyFields(transaction, edited, now);
}
