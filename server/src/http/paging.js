import { DEFAULT_PAGE_SIZE, PAGE_SIZE_RANGE } from "@aflos/rules/limits";
import {
  createIntegerSchema,
  createQueryNumberSchema,
  failWith,
} from "@aflos/rules/schemas/common";
import { z } from "zod";

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

function decodeCursor(cursor, sortKeySchema) {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    return null;
  }
}

/** Returns the `cursor` and `limit` fields of a list's query schema. `cursor` parses to a sort key. */
export function createPagingFields(sortKeySchema) {
  return {
    cursor: z
      .string()
      .transform((cursor) => decodeCursor(cursor, sortKeySchema))
      .refine((sortKey) => sortKey !== null, failWith("cursor"))
      .optional(),
    limit: createQueryNumberSchema(createIntegerSchema(PAGE_SIZE_RANGE)).default(DEFAULT_PAGE_SIZE),
  };
}

/** `rows` is the result of a query with LIMIT `limit + 1`; the extra row signals a next page. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(getSortKey(items.at(-1))) : null };
}
