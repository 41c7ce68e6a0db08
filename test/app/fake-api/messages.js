import { createPageSchema } from "@aflos/rules/schemas/common";
import {
  badgesSchema,
  conversationSchema,
  messageSchema,
  readStateSchema,
} from "@aflos/rules/schemas/messages";
import { buildAccount, buildPage, buildVacancy, CREATED_AT } from "./records.js";

// The fake holds one conversation, in `state.messages` and `state.readSeq`, as its locum sees it.
export const CONVERSATION_ID = "30";

/** A text message from the client. */
export function buildMessage(seq, overrides) {
  return {
    id: String(seq),
    conversationId: CONVERSATION_ID,
    seq,
    senderId: buildVacancy().clientId,
    kind: "text",
    body: `Message ${seq}`,
    sentAt: CREATED_AT,
    readAt: null,
    idempotencyKey: null,
    ...overrides,
  };
}

function getReadState({ messages = [], readSeq = 0 }) {
  const unread = messages.slice(readSeq).filter(({ senderId }) => senderId !== buildAccount().id);
  return { readSeq, unreadCount: unread.length };
}

function getConversation({ state }) {
  const vacancy = buildVacancy();
  const lastMessage = state.messages?.at(-1) ?? null;
  return {
    id: CONVERSATION_ID,
    vacancyId: vacancy.id,
    locumId: buildAccount().id,
    clientId: vacancy.clientId,
    lastMessage,
    lastMessageAt: lastMessage?.sentAt ?? null,
    ...getReadState(state),
    otherParty: { id: vacancy.clientId, name: vacancy.practiceName },
    vacancy,
    response: null,
    sendRefusal: null,
  };
}

function listMessages({ state: { messages = [] }, query: { after, limit } }) {
  const orderedMessages = after ? messages.slice(Number(after)) : [...messages].reverse();
  return buildPage(orderedMessages.slice(0, Number(limit)));
}

function sendMessage({ state, user, body: { body }, headers }) {
  const fields = { senderId: user.id, body, idempotencyKey: headers["Idempotency-Key"] };
  state.messages.push(buildMessage(state.messages.length + 1, fields));
  return state.messages.at(-1);
}

export const messageRoutes = [
  {
    route: "GET /badges",
    response: badgesSchema,
    handle: ({ state }) => ({ unreadMessages: getReadState(state).unreadCount, newResponses: 0 }),
  },
  {
    route: "GET /conversations",
    response: createPageSchema(conversationSchema),
    handle: (request) => buildPage(request.state.messages ? [getConversation(request)] : []),
  },
  { route: "GET /conversations/:id", response: conversationSchema, handle: getConversation },
  {
    route: "GET /conversations/:id/messages",
    response: createPageSchema(messageSchema),
    handle: listMessages,
  },
  { route: "POST /conversations/:id/messages", response: messageSchema, handle: sendMessage },
  {
    route: "POST /conversations/:id/read",
    response: readStateSchema,
    handle: ({ state, body }) => getReadState(Object.assign(state, { readSeq: body.seq })),
  },
];
