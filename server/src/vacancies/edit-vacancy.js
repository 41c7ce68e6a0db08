import {
  findBookingConflict,
  listChangedFields,
  listPeriodIssues,
  requiresConfirmation,
} from "@aflos/rules/postings";
import { ApiError, requireFound } from "../http/api-error.js";
import { requireNoIssues } from "../http/parse-input.js";
import { queueNotices } from "../notifications/queue-notices.js";
import { lockOwnVacancy, updateVacancyFields } from "./queries.js";
import { requireActive, requireCurrentVersion } from "./requirements.js";

function applyChanges(original, changes) {
  const edited = { ...original, ...changes, version: original.version + 1 };
  return {
    ...edited,
    termsVersion: requiresConfirmation(original, edited) ? edited.version : original.termsVersion,
  };
}

function listNoticeKinds(original, edited) {
  const kinds = [];
  if (requiresConfirmation(original, edited) || edited.ratePerHour > original.ratePerHour) {
    kinds.push("terms_changed");
  }
  if (edited.status !== original.status) {
    kinds.push(edited.status === "filled" ? "vacancy_filled" : "vacancy_reopened");
  }
  return kinds;
}

/** An edit notifies responders but never alerts, also when it reopens the vacancy. */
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

  const { status } = await updateVacancyFields(transaction, edited, now);
  for (const kind of listNoticeKinds(original, { ...edited, status })) {
    await queueNotices(transaction, { kind, vacancyIds: [vacancyId] });
  }
  transaction.afterCommit(() => context.live.announceVacanciesChanged([vacancyId]));
}
