import { getUserRecords } from "./export-queries.js";
import { requireAccount } from "./lock-caller.js";
import { findActiveAccount } from "./queries.js";

export async function exportUserData({ db, clock }, userId) {
  const exportedAt = clock.now();
  const account = requireAccount(await findActiveAccount(db, userId));
  return { exportedAt, account, ...(await getUserRecords(db, userId, exportedAt)) };
}
