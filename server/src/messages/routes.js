import {
  createIntegerSchema,
  createPageSchema,
  createQueryNumberSchema,
  idSchema,
  instantSchema,
} from "@aflos/rules/schemas/common";
import {
  badgesSchema,
  conversationSchema,
  messageSchema,
  newConversationSchema,
  newMessageSchema,
  readStateSchema,
} from "@aflos/rules/schemas/messages";
import { z } from "zod";
import { buildPage, createPagingFields } from "../http/paging.js";
import { countBadges } from "./badge-queries.js";
import { listConversations } from "./conversation-queries.js";
import { getConversation, openConversation } from "./open-conversation.js";
import { getMessagePage, markConversationRead } from "./read-conversation.js";
import { sendMessage } from "./send-message.js";

const seqSchema = createIntegerSchema({ min: 0, max: 2 ** 31 - 1 });
const messageCursorSchema = z.union([
  z.strictObject({ afterSeq: seqSchema }),
  z.strictObject({ beforeSeq: seqSchema }),
]);

export const messageRoutes = [
  {
    method: "post",
    path: "/conversations/:id/messages",
    summary: "Send a message",
    access: "user",
    authenticatesInQuery: true,
    idempotent: true,
    body: newMessageSchema,
    status: 201,
    response: messageSchema,
    handle: (context, { admit, tokenHash, idempotencyKey, params, body }) =>
      sendMessage(context, {
        admit,
        tokenHash,
        idempotencyKey,
        conversationId: params.id,
        body: body.body,
      }),
  },
  {
    method: "get",
    path: "/conversations/:id/messages",
    summary: "List messages: newest first, or oldest first after a seq",
    access: "user",
    query: z.strictObject({
      after: createQueryNumberSchema(seqSchema).optional(),
      ...createPagingFields(messageCursorSchema),
    }),
    response: createPageSchema(messageSchema),
    handle: (context, { caller, params, query }) =>
      getMessagePage(context, { userId: caller.id, conversationId: params.id, ...query }),
  },
  {
    method: "post",
    path: "/conversations/:id/read",
    summary: "Mark the messages up to a seq as read",
    access: "user",
    body: z.strictObject({ seq: seqSchema }),
    response: readStateSchema,
    handle: (context, { caller, params, body }) =>
      markConversationRead(context, { readerId: caller.id, conversationId: params.id, ...body }),
  },
  {
    method: "get",
    path: "/conversations",
    summary: "List the caller's conversations in both roles, latest first",
    access: "user",
    query: z.strictObject(createPagingFields(z.tuple([instantSchema, idSchema]))),
    response: createPageSchema(conversationSchema),
    async handle({ db, clock }, { caller, query }) {
      const rows = await listConversations(db, { userId: caller.id, ...query }, clock.now());
      return buildPage(rows, query.limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
    },
  },
  {
    method: "post",
    path: "/conversations",
    summary: "Open the conversation about a vacancy; a client names the locum",
    access: "user",
    body: newConversationSchema,
    response: conversationSchema,
    handle: (context, { caller, body }) => openConversation(context, { caller, ...body }),
  },
  {
    method: "get",
    path: "/conversations/:id",
    summary: "Get a conversation",
    access: "user",
    response: conversationSchema,
    handle: (context, { caller, params }) =>
      getConversation(context, { userId: caller.id, conversationId: params.id }),
  },
  {
    method: "get",
    path: "/badges",
    summary: "Count the caller's unread messages and new responses",
    access: "user",
    response: badgesSchema,
    handle: ({ db, clock }, { caller }) => countBadges(db, caller.id, clock.now()),
  },
];
