import { randomUUID } from "node:crypto";

import { and, eq, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgInsertValue, PgTable, PgUpdateSetSource } from "drizzle-orm/pg-core";

import { db } from "../db/scope";
import { ACCESS_DENIED, HttpError, STALE_EDIT } from "./errors";

type RecordTable = PgTable & { id: AnyPgColumn };
type VersionedTable = RecordTable & { version: AnyPgColumn<{ data: number; notNull: true }> };

/** Row-level security hides rows without an error, so an empty result is the refusal. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new HttpError(ACCESS_DENIED);
  return row;
}

/** Takes a row that a repeated create overwrote. The 409 rolls that write back. */
export function assertUnedited({ version }: { version: number }): void {
  if (version > 1) throw new HttpError(STALE_EDIT);
}

/**
 * Inserts a record and returns its id. If the id is already stored, `onRepeat.set` replaces that
 * record's content. Answers 403 unless the record matches `onRepeat.setWhere`.
 */
export async function insertVersioned<Table extends VersionedTable>(
  table: Table,
  { id = randomUUID(), ...values }: PgInsertValue<Table> & { id?: string },
  onRepeat: { set: PgUpdateSetSource<Table>; setWhere: SQL },
): Promise<string> {
  const target: VersionedTable = table;
  // Not an upsert: that names one index, and a concurrent repeat can violate another that holds `id`.
  const inserted = await db
    .insert(target)
    .values({ ...values, id })
    .onConflictDoNothing();
  if (inserted.rowCount) return id;

  const stored = requireRow(
    await db
      .update(target)
      .set(onRepeat.set)
      .where(and(eq(target.id, id), onRepeat.setWhere))
      .returning({ version: target.version }),
  );
  assertUnedited(stored);
  return id;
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
