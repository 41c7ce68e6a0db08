import { toDutchDate } from "@aflos/rules/time";

/** Returns the other party's text messages after `readSeq`. */
export function listUnreadMessages(messages, { userId, readSeq }) {
  return messages.filter(
    ({ kind, senderId, seq }) => kind === "text" && senderId !== userId && seq > readSeq,
  );
}

// While older messages are not loaded, the first one has no separator. A separator that moved up
// with the next page would take the scroll position with it.
function startsNewDay(message, previousMessage) {
  if (!previousMessage) return message.seq === 1;
  return toDutchDate(message.sentAt) !== toDutchDate(previousMessage.sentAt);
}

function buildMessageRow(message, { userId, lastOwnMessage }) {
  const isOwn = message.senderId === userId;
  // An own message keeps the row of its outbox entry.
  const key = isOwn && message.idempotencyKey ? `own-${message.idempotencyKey}` : message.id;
  const delivery = message.readAt ? "read" : "sent";
  return {
    type: message.kind === "text" ? "message" : "status",
    key,
    message,
    isOwn,
    delivery: message === lastOwnMessage ? delivery : null,
  };
}

function buildOutboxRow(entry) {
  const delivery = entry.isSending ? "sending" : "failed";
  return {
    type: "message",
    key: `own-${entry.idempotencyKey}`,
    message: entry,
    isOwn: true,
    delivery,
  };
}

/**
 * Returns a thread's rows, of type "day", "unread", "status" or "message".
 * `unreadMarker` is `{ seq, count }`; `outbox` holds the messages that are not yet stored.
 */
export function buildThreadRows({ messages, outbox, unreadMarker, userId }) {
  const lastOwnMessage = outbox.some((entry) => entry.isSending)
    ? null
    : messages.findLast(({ kind, senderId }) => kind === "text" && senderId === userId);

  const rows = messages.flatMap((message, index) => [
    startsNewDay(message, messages[index - 1]) && {
      type: "day",
      key: `day-${message.seq}`,
      instant: message.sentAt,
    },
    message.seq === unreadMarker.seq && {
      type: "unread",
      key: "unread",
      count: unreadMarker.count,
    },
    buildMessageRow(message, { userId, lastOwnMessage }),
  ]);
  return [...rows.filter(Boolean), ...outbox.map(buildOutboxRow)];
}
