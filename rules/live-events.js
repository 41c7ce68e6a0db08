/** The socket.io events that the server sends. Delivery is at most once. */
export const LIVE_EVENTS = {
  /** A Message; to both parties. */
  messageCreated: "message:created",
  /** `{ conversationId, readerId, seq, readAt }`; to both parties. */
  conversationRead: "conversation:read",
  /** `{ vacancyIds }` that changed, or whose responses did; to everyone involved in them. */
  vacanciesChanged: "vacancies:changed",
  /** `{ vacancyIds }` that became open; to the locums whose wishes they match. */
  vacanciesOpened: "vacancies:opened",
  /** No payload; to both users of a block that was added or lifted. */
  blocksChanged: "blocks:changed",
  /** No payload; events may have been lost between server processes. */
  resyncRequired: "resync:required",
};

/** The `connect_error` message for a handshake without a valid token. */
export const LIVE_AUTH_ERROR = "not_signed_in";
