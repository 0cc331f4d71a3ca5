import { ROLES } from "@waymark/contract/common";

import { CAST } from "../../../dev/demo/cast";
import { runImport } from "../../src/intake/run-import";
import { createRecordTables } from "../../src/intake/source";
import { completeDeletion } from "../../src/operations/deletions";
import { createEveryRecord, createOwnContext } from "../support/sample-contexts";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

/** The tables, in any schema, with a row that contains `text`. */
async function listTablesContaining(text) {
  const pool = server.ownerDb.$client;
  const { rows: tables } = await pool.query(
    "select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const searches = tables.map(
    ({ schemaname, tablename }) =>
      `select '${tablename}' as name from ${schemaname}.${tablename} as stored where strpos(stored::text, $1) > 0`,
  );
  const { rows } = await pool.query(`${searches.join(" union ")} order by 1`, [text]);
  return rows.map((row) => row.name);
}

async function deleteAccount(castKey) {
  await server.createClientAs(castKey).post("/account/deletion").expect(200);
  await completeDeletion(server.ownerDb, castKey);
}

describe("with one of every record", () => {
  beforeEach(async () => createEveryRecord(await createOwnContext(server)));

  test.each(ROLES)("no table holds a deleted %s's name or contacts", async (castKey) => {
    const { displayName, email, phone } = CAST[castKey];
    expect(await listTablesContaining(displayName)).toEqual(["users"]);

    await deleteAccount(castKey);

    for (const text of [displayName, email, phone])
      expect(await listTablesContaining(text)).toEqual([]);
  });

  test.each(["student", "parent"])(
    "a deleted %s's id remains only in the tombstone and the log",
    async (castKey) => {
      await deleteAccount(castKey);
      await server.runDueJobs();

      const tables = await listTablesContaining(server.ids[castKey]);
      expect(tables.filter((name) => name !== "audit_events")).toEqual(["users"]);
    },
  );

  test("deleting a parent leaves the child's records", async () => {
    await deleteAccount("parent");

    const { body } = await server
      .createClientAs("secondParent")
      .get(`/students/${server.ids.student}`);
    expect(body).toMatchObject({ displayName: "Defne Aydın", results: [{ kind: "personality" }] });
  });

  test("a deleted teacher's plans stay, with no author name", async () => {
    const listTeacherPlans = async () =>
      (await server.createClientAs("counsellor").get("/plans")).body.items.filter(
        (plan) => plan.authorId === server.ids.teacher,
      );
    const plans = await listTeacherPlans();

    await deleteAccount("teacher");

    expect(plans).not.toEqual([]);
    expect(await listTeacherPlans()).toEqual(plans.map((plan) => ({ ...plan, authorName: "" })));
  });
});

test.each([
  ["the same id", "student"],
  ["a new id and the same code", "newId"],
])("a roster with %s does not restore a deleted person", async (_, personId) => {
  await deleteAccount("student");
  const { displayName, privacyCode } = CAST.student;
  const tables = createRecordTables({
    people: [
      {
        person_id: personId,
        school_id: "riverside",
        role: "student",
        display_name: displayName,
        privacy_code: privacyCode,
      },
    ],
    academics: [{ student_id: personId, date: "2027-01-05", attendance: 90 }],
  });

  const result = await runImport(server.dependencies, tables, { isPartial: true });

  expect(result.tables).toMatchObject([{ skipped: 1 }, { skipped: 1 }]);
  expect(await listTablesContaining(displayName)).toEqual([]);
});

test("an account with no request cannot be deleted", async () => {
  await expect(completeDeletion(server.ownerDb, "student")).rejects.toThrow(
    "no pending deletion request",
  );
});
