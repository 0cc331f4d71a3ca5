import { eq } from "drizzle-orm";
import type { AnyPgColumn, PgTable, PgUpdateSetSource } from "drizzle-orm/pg-core";

import { db } from "../db/scope";
import { ACCESS_DENIED, HttpError, STALE_EDIT } from "./errors";

type RecordTable = PgTable & { id: AnyPgColumn };
type VersionedTable = RecordTable & { version: AnyPgColumn<{ data: number; notNull: true }> };

/** Row-level security hides rows without an error, so an empty result is the refusal. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new HttpError(ACCESS_DENIED);
  return row;
}

/** Applies an edit. Answers 403 if the actor may not update the row, and 409 if `version` is stale. */
export async function updateVersioned<Table extends VersionedTable>(
  table: Table,
  id: string,
  { version, ...changes }: PgUpdateSetSource<Table> & { version?: number },
): Promise<void> {
  const target: VersionedTable = table;
  // FOR UPDATE applies the update policy and holds the row until the scope commits.
  const stored = requireRow(
    await db
      .select({ version: target.version })
      .from(target)
      .where(eq(target.id, id))
      .for("update"),
  );
  if (version !== undefined && version !== stored.version) throw new HttpError(STALE_EDIT);
  await db
    .update(target)
    .set({ ...changes, version: stored.version + 1 })
    .where(eq(target.id, id));
}

export async function deleteRecord(table: RecordTable, id: string): Promise<void> {
  requireRow(await db.delete(table).where(eq(table.id, id)).returning({ id: table.id }));
}
