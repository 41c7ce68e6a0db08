import { POSTING_GROUPS, roundLocumCount } from "@aflos/rules/postings";
import { createPageSchema, idSchema } from "@aflos/rules/schemas/common";
import { postingSchema } from "@aflos/rules/schemas/postings";
import { z } from "zod";
import { requireRole } from "../accounts/authenticate.js";
import { buildPage, createPagingFields } from "../http/paging.js";
import { countPostingsByGroup, findPostings } from "./posting-list-queries.js";

export const postingsQuerySchema = z.strictObject({
  posted: z.literal("me"),
  period: z.enum(["all", "upcoming", "past"]).default("all"),
  responses: z.literal("waiting").optional(),
  ...createPagingFields(z.tuple([z.int32(), z.number(), idSchema])),
});

export const postingsPageSchema = createPageSchema(postingSchema);

function toPosting({ groupIndex, sortTime, alertedCount, ...posting }) {
  return { ...posting, alertedCount: alertedCount === null ? null : roundLocumCount(alertedCount) };
}

/** Lists by group; upcoming postings soonest first, past ones most recent first. */
export async function listPostings({ db, clock }, { caller, query }) {
  const { period, responses, cursor, limit } = query;
  requireRole(caller, "client");
  const rows = await findPostings(db, {
    clientId: caller.id,
    now: clock.now(),
    period,
    responses,
    cursor,
    rowLimit: limit + 1,
  });
  const page = buildPage(rows, limit, (row) => [row.groupIndex, row.sortTime, row.id]);
  return { ...page, items: page.items.map(toPosting) };
}

export async function countPostings({ db, clock }, { clientId }) {
  const counts = Object.fromEntries(POSTING_GROUPS.map((group) => [group, 0]));
  for (const { group, postingCount } of await countPostingsByGroup(db, clientId, clock.now())) {
    counts[group] = postingCount;
  }
  return counts;
}
