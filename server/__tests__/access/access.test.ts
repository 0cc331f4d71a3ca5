import { readdirSync } from "node:fs";
import path from "node:path";

import { getTableName, sql } from "drizzle-orm";

import { CAST } from "../../../dev/demo/cast";
import { db } from "../../src/db/scope";
import { setUpTestServer } from "../support/test-server";
import { probeAccess } from "./probe";

// Each export of a file in tables/ is one table's entry:
//   table, keyExpression (SQL that identifies a row, default "id"), updateColumn (tried in UPDATE),
//   seedRows(server) -> { keys: { label: key }, newRows: { label: values to try inserting } },
//   expected: { castKey: { select, insert, update, delete: labels } }. Omitted means none.
const tablesDirectory = path.join(__dirname, "tables");
const ENTRIES = readdirSync(tablesDirectory)
  .flatMap((fileName) => Object.values(jest.requireActual(path.join(tablesDirectory, fileName))))
  .map((entry) => ({ ...entry, tableName: getTableName(entry.table) }));

const ACTORS = Object.keys(CAST).filter(
  (key) => !["underageStudent", "inactiveSchoolStudent"].includes(key),
);
const COMMANDS = ["select", "insert", "update", "delete"];

const server = setUpTestServer();

const queryAsOwner = async (text) => (await server.ownerDb.$client.query(text)).rows;

test.each(ENTRIES)(
  "each role reads and writes exactly its own rows of $tableName",
  async (entry) => {
    const seeded = await entry.seedRows(server);

    for (const actor of ACTORS) {
      const actual = await server.runAs(actor, () => probeAccess(entry, seeded));
      const expected = Object.fromEntries(
        COMMANDS.map((command) => [command, (entry.expected[actor]?.[command] ?? []).toSorted()]),
      );
      expect({ actor, ...actual }).toEqual({ actor, ...expected });
    }
  },
);

test("every table has an entry", async () => {
  const tables = await queryAsOwner("select tablename from pg_tables where schemaname = 'public'");

  expect(new Set(ENTRIES.map((entry) => entry.tableName))).toEqual(
    new Set(tables.map((table) => table.tablename)),
  );
});

test("every table has row-level security", async () => {
  expect(
    await queryAsOwner(
      "select tablename from pg_tables where schemaname = 'public' and not rowsecurity",
    ),
  ).toEqual([]);
});

test("every definer function pins its search_path", async () => {
  const unpinned = await queryAsOwner(`
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef
      and not coalesce('search_path=public, pg_temp' = any (proconfig), false)`);

  expect(unpinned).toEqual([]);
});

test("the restricted login sees no users without a scope", async () => {
  const { rows } = await server.dependencies.restrictedPool.query("select id from users");

  expect(rows).toEqual([]);
});

test.each([
  "select email from users",
  "select phone from users",
  "select privacy_code_hash from users",
  "select token_hash from sessions",
  "update users set role = 'counsellor'",
  "update sessions set expires_at = 'infinity'",
  "select from graphile_worker.jobs",
])("even a counsellor is refused: %s", async (statement) => {
  const attempt = server.runAs("counsellor", () => db.execute(sql.raw(statement)));

  await expect(attempt).rejects.toMatchObject({ cause: { code: "42501" } });
});
