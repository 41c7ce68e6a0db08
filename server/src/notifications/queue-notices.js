import { NOTICE_KINDS } from "./notice-kinds.js";
import { insertResponseNotices, insertVacancyNotices } from "./queue-queries.js";

/**
 * Queues notices of `kind` (see NOTICE_KINDS) in the transaction of the change that causes them.
 * A kind with `responseStatuses` takes `vacancyIds`; any other takes `responseIds`.
 */
export function queueNotices(transaction, { kind, responseIds, vacancyIds }) {
  const notice = { kind, isAlwaysMailed: false, ...NOTICE_KINDS[kind] };
  return notice.responseStatuses
    ? insertVacancyNotices(transaction, { ...notice, vacancyIds })
    : insertResponseNotices(transaction, { ...notice, responseIds });
}
