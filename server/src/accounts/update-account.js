import { profileSchema } from "@aflos/rules/schemas/accounts";
import { deleteCalendarLink } from "../calendar/queries.js";
import { ApiError } from "../http/api-error.js";
import { parseInput } from "../http/parse-input.js";
import { listActivePostingIds } from "../vacancies/queries.js";
import { listComingBookings } from "./commitment-queries.js";
import { lockCaller } from "./lock-caller.js";
import { saveAccount } from "./queries.js";

function applyChanges(account, changes) {
  const updated = { ...account, ...changes };
  const hasHomeMoved = updated.homeLat !== account.homeLat || updated.homeLng !== account.homeLng;
  // homeText describes the coordinates, so it does not outlive them.
  if (updated.homeLat === null || (hasHomeMoved && !changes.homeText)) updated.homeText = null;
  // Every posting shows a practice name. A new client who gives none posts under their own name.
  if (updated.roles.includes("client") && changes.practiceName === undefined) {
    updated.practiceName ??= updated.displayName;
  }
  return { ...updated, ...parseInput(profileSchema, updated) };
}

async function requireUnusedRole(transaction, { userId, role, now }) {
  // Postings first: without an active posting, a client cannot gain a booking.
  const postingIds =
    role === "client" ? await listActivePostingIds(transaction, { clientId: userId, now }) : [];
  const bookings = await listComingBookings(transaction, userId, now);
  if (postingIds.length > 0 || bookings.some((booking) => booking.role === role)) {
    throw new ApiError(422, `${role}_role_in_use`);
  }
}

export function updateAccount({ db, clock }, { userId, changes }) {
  return db.runTransaction(async (transaction) => {
    // Publishing and accepting take this lock too, so neither can race the removal of a role.
    const account = await lockCaller(transaction, userId);
    const updated = applyChanges(account, changes);
    const droppedRole = account.roles.find((role) => !updated.roles.includes(role));
    if (droppedRole) {
      await requireUnusedRole(transaction, { userId, role: droppedRole, now: clock.now() });
    }
    // Only a locum can switch the link off, so it must not outlive the role.
    if (droppedRole === "locum") await deleteCalendarLink(transaction, userId);
    return saveAccount(transaction, updated);
  });
}
