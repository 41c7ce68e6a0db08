import { requireRole } from "../accounts/authenticate.js";
import { ApiError, requireFound } from "../http/api-error.js";
import { createFieldError } from "../http/parse-input.js";
import {
  ensureConversation,
  findContactState,
  findConversation,
  findConversationId,
} from "./conversation-queries.js";

function requireLocumMayStart(caller, { clientId, isBlocked, isRemoved }) {
  // On their own posting the caller is the client, for whom locumId is required.
  if (clientId === caller.id) throw createFieldError("locumId", "required");
  requireRole(caller, "locum");
  requireFound(!isBlocked);
  if (isRemoved) throw new ApiError(409, "vacancy_unavailable");
}

function requireClientMayStart(caller, { clientId, hasResponded }) {
  requireFound(clientId === caller.id && hasResponded);
}

async function startConversation({ db }, { caller, vacancyId, locumId }) {
  const contact = requireFound(await findContactState(db, { vacancyId, locumId }));
  const requireMayStart = locumId === caller.id ? requireLocumMayStart : requireClientMayStart;
  requireMayStart(caller, contact);
  return ensureConversation(db, { vacancyId, locumId, clientId: contact.clientId });
}

export async function getConversation({ db, clock }, { userId, conversationId }) {
  return requireFound(await findConversation(db, { userId, conversationId }, clock.now()));
}

/** Resolves with the conversation about `vacancyId` with `locumId`, new or existing. */
export async function openConversation(context, { caller, vacancyId, locumId = caller.id }) {
  const conversationId =
    (await findConversationId(context.db, { vacancyId, locumId })) ??
    (await startConversation(context, { caller, vacancyId, locumId }));
  return getConversation(context, { userId: caller.id, conversationId });
}
