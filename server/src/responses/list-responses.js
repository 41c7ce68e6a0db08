import { summarizeByMonth } from "@aflos/rules/booking-totals";
import { idSchema, instantSchema } from "@aflos/rules/schemas/common";
import { RESPONSE_FILTERS } from "@aflos/rules/schemas/responses";
import { z } from "zod";
import { requireFound } from "../http/api-error.js";
import { buildPage, createPagingFields } from "../http/paging.js";
import {
  getOwnResponseSortKey,
  listBookedShifts,
  listOwnResponses,
  summarizeOwnResponses,
} from "./own-response-queries.js";
import { findOwnPosting, listReceivedResponses } from "./received-response-queries.js";

export const ownResponsesQuerySchema = z.strictObject({
  filter: z.enum(RESPONSE_FILTERS).default("all"),
  ...createPagingFields(z.tuple([instantSchema, idSchema])),
});

export const receivedResponsesQuerySchema = z.strictObject(
  createPagingFields(z.tuple([z.int32(), idSchema])),
);

export async function getOwnResponsePage({ db, clock }, { locumId, filter, cursor, limit }) {
  const now = clock.now();
  const rows = await listOwnResponses(db, { locumId, filter, cursor, rowCount: limit + 1, now });
  return buildPage(rows, limit, (row) => getOwnResponseSortKey(filter, row));
}

export async function getOwnResponseSummary({ db, clock }, { locumId }) {
  const now = clock.now();
  const [summary, shifts] = await Promise.all([
    summarizeOwnResponses(db, { locumId, now }),
    listBookedShifts(db, locumId),
  ]);
  return { ...summary, months: summarizeByMonth(shifts, now) };
}

export async function getReceivedResponsePage(context, { vacancyId, clientId, cursor, limit }) {
  const { db, clock } = context;
  requireFound(await findOwnPosting(db, { vacancyId, clientId }));
  const now = clock.now();
  const rows = await listReceivedResponses(db, { vacancyId, cursor, rowCount: limit + 1, now });
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.statusRank, row.id]);
  return { items: items.map(({ statusRank, ...response }) => response), nextCursor };
}
