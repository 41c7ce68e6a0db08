import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { ensureConversation } from "./conversation-queries.js";
import { insertMessage } from "./message-queries.js";

const LOCUM_EVENTS = ["responded", "withdrawn", "confirmed"];

function listLines(event, text) {
  if (event !== "responded") return [{ kind: event, body: text ?? "" }];
  const statusLine = { kind: event, body: "" };
  return text ? [statusLine, { kind: "text", body: text }] : [statusLine];
}

/**
 * Adds a response's status line to its conversation, which is created if necessary, and resolves
 * with the conversation's id. `event` is one of RESPONSE_EVENTS; `text` is the locum's message
 * for "responded" and the reason for "withdrawn" or "released".
 */
export async function appendResponseEvent(transaction, { clock, live }, responseEvent) {
  const { locumId, clientId, event, text } = responseEvent;
  const conversationId = await ensureConversation(transaction, responseEvent);
  const senderId = LOCUM_EVENTS.includes(event) ? locumId : clientId;

  for (const line of listLines(event, text)) {
    const draft = { conversationId, senderId, ...line };
    const message = await insertMessage(transaction, draft, clock.now());
    transaction.afterCommit(() =>
      live.emitToUsers([locumId, clientId], LIVE_EVENTS.messageCreated, message),
    );
  }
  return conversationId;
}
