import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { requireFound } from "../http/api-error.js";
import { buildPage } from "../http/paging.js";
import { findMembership } from "./conversation-queries.js";
import { findUnreadResponseMessage, listMessages, markMessagesRead } from "./message-queries.js";

/** A cursor is `{ afterSeq }` or `{ beforeSeq }`, so it continues in its own direction. */
export async function getMessagePage({ db }, { userId, conversationId, after, cursor, limit }) {
  requireFound(await findMembership(db, { userId, conversationId }));
  const range = cursor ?? { afterSeq: after };
  const cursorField = range.afterSeq === undefined ? "beforeSeq" : "afterSeq";
  const messages = await listMessages(db, { conversationId, limit, ...range });
  return buildPage(messages, limit, ({ seq }) => ({ [cursorField]: seq }));
}

/** Marks the messages up to `seq` as read. A `seq` past the last message covers no later ones. */
export async function markConversationRead({ db, clock, live }, { readerId, conversationId, seq }) {
  const membership = requireFound(await findMembership(db, { userId: readerId, conversationId }));
  const readAt = clock.now();
  const { hasAdvanced, ...readState } = await markMessagesRead(
    db,
    { conversationId, readerId, seq },
    readAt,
  );
  if (hasAdvanced) {
    const payload = { conversationId, readerId, seq: readState.readSeq, readAt };
    live.emitToUsers([readerId, membership.otherPartyId], LIVE_EVENTS.conversationRead, payload);
  }
  return readState;
}

/** Marks the thread's copy of `response.message` as read, unless an earlier message is unread. */
export async function markResponseMessageRead(context, response) {
  const readMark = response.message && (await findUnreadResponseMessage(context.db, response));
  if (readMark) await markConversationRead(context, readMark);
}
