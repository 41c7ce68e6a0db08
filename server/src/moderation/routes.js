import { createPageSchema, idSchema, instantSchema } from "@aflos/rules/schemas/common";
import { blockSchema, newReportSchema, reportSchema } from "@aflos/rules/schemas/moderation";
import { z } from "zod";
import { buildPage, createPagingFields } from "../http/paging.js";
import { listBlocks } from "./block-queries.js";
import { blockUser, unblockUser } from "./block-user.js";
import { submitReport } from "./submit-report.js";

export const moderationRoutes = [
  {
    method: "get",
    path: "/blocks",
    summary: "List the users whom the caller has blocked",
    access: "user",
    query: z.strictObject(createPagingFields(z.tuple([instantSchema, idSchema]))),
    response: createPageSchema(blockSchema),
    async handle({ db }, { caller, query }) {
      const blocks = await listBlocks(db, { blockerId: caller.id, ...query });
      return buildPage(blocks, query.limit, ({ createdAt, userId }) => [createdAt, userId]);
    },
  },
  {
    method: "put",
    path: "/blocks/:userId",
    summary: "Block a client, or a locum who has contacted the caller",
    access: "user",
    handle: (context, { caller, params }) =>
      blockUser(context, { blockerId: caller.id, blockedId: params.userId }),
  },
  {
    method: "delete",
    path: "/blocks/:userId",
    summary: "Unblock a user",
    access: "user",
    handle: (context, { caller, params }) =>
      unblockUser(context, { blockerId: caller.id, blockedId: params.userId }),
  },
  {
    method: "post",
    path: "/reports",
    summary: "Report a conversation or a posting to the operator",
    access: "user",
    body: newReportSchema,
    status: 201,
    response: reportSchema,
    handle: (context, { caller, body }) =>
      submitReport(context, { reporterId: caller.id, ...body }),
  },
];
