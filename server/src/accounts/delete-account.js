import { PAGE_SIZE_RANGE } from "@aflos/rules/limits";
import { deleteCalendarLink } from "../calendar/queries.js";
import { deleteUserNotifications } from "../notifications/queue-queries.js";
import { endUserActivity } from "../responses/end-responses.js";
import { listActivePostingIds } from "../vacancies/queries.js";
import { revokeUserTokens } from "./access-tokens.js";
import { listComingBookings } from "./commitment-queries.js";
import { lockCaller } from "./lock-caller.js";
import { requireOwnPassword } from "./passwords.js";
import { anonymizeUser } from "./queries.js";
import { deleteVerificationsOfEmail } from "./verification-queries.js";

export async function previewDeletion({ db, clock }, userId) {
  const now = clock.now();
  const bookings = await listComingBookings(db, userId, now);
  const postingIds = await listActivePostingIds(db, { clientId: userId, now });
  return {
    bookings: bookings.slice(0, PAGE_SIZE_RANGE.max),
    bookingCount: bookings.length,
    activePostingCount: postingIds.length,
  };
}

export async function deleteAccount(context, { userId, password, ip }) {
  await requireOwnPassword(context, { userId, field: "password", password, ip });

  await context.db.runTransaction(async (transaction) => {
    // First, because it takes the locks in the required order. It also locks the user's row, so a
    // concurrent response, acceptance or publication either precedes the deletion or is refused.
    await endUserActivity(context, transaction, { userId, isAccountDeletion: true });
    const { email } = await lockCaller(transaction, userId);

    await revokeUserTokens(context, transaction, { userId });
    await deleteCalendarLink(transaction, userId);
    await deleteVerificationsOfEmail(transaction, email);
    await deleteUserNotifications(transaction, userId);
    await anonymizeUser(transaction, userId, context.clock.now());
  });
}
