import { idSchema, type Page } from "@waymark/contract/common";
import { asc, desc, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { HttpError, INVALID_VALUE } from "./errors";

const PAGE_SIZE = 50;

interface PageOptions {
  /** A non-null date or timestamp column. */
  sortColumn: AnyPgColumn;
  idColumn: AnyPgColumn;
  cursor: string | undefined;
  direction?: "asc" | "desc";
}

function buildCursorCondition({ sortColumn, idColumn, cursor, direction }: PageOptions) {
  if (!cursor) return undefined;
  const [sortValue, id] = Buffer.from(cursor, "base64url").toString().split(" ");
  if (!idSchema.safeParse(id).success) throw new HttpError(INVALID_VALUE);
  const operator = direction === "asc" ? sql`>` : sql`<`;
  return sql`(${sortColumn}, ${idColumn}) ${operator} (${sortValue}, ${id})`;
}

/** Keyset pagination, newest first by default. Pass the selected rows to `buildPage`. */
export function buildPageClauses(options: PageOptions) {
  const order = options.direction === "asc" ? asc : desc;
  return {
    afterCursor: buildCursorCondition(options),
    orderBy: [order(options.sortColumn), order(options.idColumn)],
    // The extra row shows whether another page follows.
    limit: PAGE_SIZE + 1,
  };
}

export function buildPage<Row extends { id: string }>(
  rows: Row[],
  getSortValue: (row: Row) => Date | string,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= PAGE_SIZE) return buildSinglePage(items);
  const sortValue = getSortValue(lastItem);
  const sortText = typeof sortValue === "string" ? sortValue : sortValue.toISOString();
  return { items, nextCursor: Buffer.from(`${sortText} ${lastItem.id}`).toString("base64url") };
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
