import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { ensureResponseConversations } from "./conversation-queries.js";
import { insertResponseMessages } from "./message-queries.js";

const LOCUM_EVENTS = ["responded", "withdrawn", "confirmed"];

function listLines(event, text) {
  if (event !== "responded") return [{ kind: event, body: text ?? "" }];
  const statusLine = { kind: event, body: "" };
  return text ? [statusLine, { kind: "text", body: text }] : [statusLine];
}

/**
 * Adds a status line to the conversation of each of `responseIds`, which is created if necessary.
 * `event` is a `kind` of messageSchema; `text` is the locum's message for "responded" and the
 * reason for "withdrawn" or "released".
 */
export async function appendResponseEvent(context, transaction, { responseIds, event, text }) {
  const { clock, live } = context;
  await ensureResponseConversations(transaction, responseIds);
  const isFromLocum = LOCUM_EVENTS.includes(event);

  for (const line of listLines(event, text)) {
    const draft = { responseIds, isFromLocum, ...line };
    const rows = await insertResponseMessages(transaction, draft, clock.now());
    transaction.afterCommit(() => {
      for (const { locumId, clientId, message } of rows) {
        live.emitToUsers([locumId, clientId], LIVE_EVENTS.messageCreated, message);
      }
    });
  }
}
