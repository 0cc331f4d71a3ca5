import { sql } from "drizzle-orm";

import { findDatabaseError } from "../../src/db/errors";
import { db } from "../../src/db/scope";

const SQLSTATE_INSUFFICIENT_PRIVILEGE = "42501";

/** Runs plain SQL in the current scope and undoes it. Returns null if the database refuses. */
async function tryStatement(statement) {
  await db.execute(sql`savepoint probe`);
  try {
    return await db.execute(statement);
  } catch (error) {
    if (findDatabaseError(error)?.code === SQLSTATE_INSUFFICIENT_PRIVILEGE) return null;
    throw error;
  } finally {
    await db.execute(sql`rollback to savepoint probe`);
  }
}

async function listAffectedLabels(valuesByLabel, buildStatement) {
  const labels = [];
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const result = await tryStatement(buildStatement(value));
    if (result?.rowCount) labels.push(label);
  }
  return labels.sort();
}

/** The labels of the rows that the current scope's actor can select, insert, update and delete. */
export async function probeAccess(
  { table, keyExpression = "id", updateColumn },
  { keys = {}, newRows = {} },
) {
  const key = sql.raw(`(${keyExpression})::text`);
  const column = sql.identifier(updateColumn);
  const labelsByKey = new Map(Object.entries(keys).map(([label, value]) => [String(value), label]));
  const selected = await tryStatement(sql`select ${key} as key from ${table}`);
  return {
    // A visible row with no label is reported by its key, so it cannot pass unnoticed.
    select: (selected?.rows ?? []).map((row) => labelsByKey.get(row.key) ?? row.key).sort(),
    insert: await listAffectedLabels(newRows, (values) => db.insert(table).values(values).getSQL()),
    update: await listAffectedLabels(
      keys,
      (value) => sql`update ${table} set ${column} = ${column} where ${key} = ${value}`,
    ),
    delete: await listAffectedLabels(
      keys,
      (value) => sql`delete from ${table} where ${key} = ${value}`,
    ),
  };
}
