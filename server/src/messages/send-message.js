import { MAX_MESSAGES_PER_MINUTE, SECOND_MS } from "@aflos/rules/limits";
import { LIVE_EVENTS } from "@aflos/rules/live-events";
import { ApiError, requireFound } from "../http/api-error.js";
import { findMessageByKey, findRateWindowEnd, insertSentMessage } from "./send-queries.js";

async function storeMessage({ db, clock }, draft) {
  try {
    return await insertSentMessage(db, draft, clock.now());
  } catch (error) {
    if (error.constraint !== "one_message_per_key") throw error;
    // A concurrent request with this key has committed, which a new snapshot will see.
    return insertSentMessage(db, draft, clock.now());
  }
}

async function findRepeatedMessage({ db }, senderId, { conversationId, body, idempotencyKey }) {
  const message = await findMessageByKey(db, { senderId, idempotencyKey });
  if (message && (message.conversationId !== conversationId || message.body !== body)) {
    throw new ApiError(422, "idempotency_key_reused");
  }
  return message;
}

async function createRateLimitError({ db, clock }, senderId) {
  const remainingMs = (await findRateWindowEnd(db, senderId)) - clock.now();
  return new ApiError(429, "too_many_messages", {
    params: { max: MAX_MESSAGES_PER_MINUTE },
    retryAfterSeconds: Math.max(1, Math.ceil(remainingMs / SECOND_MS)),
  });
}

/** `admit` receives the sender that `tokenHash` identifies, and throws if there is none. */
export async function sendMessage(context, { admit, ...draft }) {
  const result = await admit(await storeMessage(context, draft));
  const { id: senderId, recipientId, refusal, newMessage } = result;
  if (newMessage) {
    context.live.emitToUsers([senderId, recipientId], LIVE_EVENTS.messageCreated, newMessage);
    return newMessage;
  }

  requireFound(recipientId);
  const repeatedMessage = await findRepeatedMessage(context, senderId, draft);
  if (repeatedMessage) return repeatedMessage;
  throw refusal ? new ApiError(422, refusal) : await createRateLimitError(context, senderId);
}
