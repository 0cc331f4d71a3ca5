import { spawn } from "node:child_process";
import { once } from "node:events";

import { waitUntil } from "../../../dev/wait-until";
import { LOCK_ROSTER_SQL } from "../../src/intake/run-import";
import { setUpTestServer } from "../support/test-server";
import { buildLines, buildNorthFiles, PEOPLE_HEADER, setUpImporter } from "./importer";

const server = setUpTestServer();
const { importFiles, writeFiles, queryRows, dumpDatabase } = setUpImporter(server);

const ALL_FILES = {
  ...buildNorthFiles(30),
  "classes.csv": ["class_id,school_id,name", "9A,north,9-A"],
  "people.csv": [...buildNorthFiles(30)["people.csv"], "P1,north,parent,Ali Kaya"],
  "enrolments.csv": ["class_id,person_id", "9A,S1"],
  "parent_links.csv": ["parent_id,student_id", "P1,S1"],
  "personality.csv": ["student_id,taken_at,openness", "S1,2026-10-12,60"],
  "sel.csv": ["student_id,taken_at,self_awareness", "S1,2026-10-12,60.5"],
  "interests.csv": ["student_id,taken_at,artistic", "S1,2026-10-12,60"],
  "academics.csv": ["student_id,date,attendance,grade_avg", "S1,2026-10-30,97.8,55"],
  "reports.csv": ["report_id,student_id,title,body,created_at", "R1,S1,Autumn,Text,2026-12-18"],
};

/** Runs `operation` while any import blocks at its snapshots, after writing its roster. */
function runWithSnapshotsLocked(operation) {
  return server.ownerDb.transaction(async (transaction) => {
    await transaction.execute("lock table risk_snapshots");
    await operation();
  });
}

function waitForBlockedImports(expectedCount) {
  return waitUntil(`${expectedCount} imports wait for a lock`, async () => {
    const rows = await queryRows(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rows.length === expectedCount;
  });
}

test("running an import twice changes nothing", async () => {
  await importFiles(ALL_FILES);
  const before = await dumpDatabase();
  const { tables } = await importFiles(ALL_FILES);
  expect(tables).toMatchObject(Array(10).fill({ created: 0, changed: 0, leaving: 0 }));
  expect(await dumpDatabase()).toBe(before);
});

test("a dry run changes nothing and saves no codes", async () => {
  const before = await dumpDatabase();
  const { issuedCodes } = await importFiles(ALL_FILES, { isDryRun: true });
  expect(issuedCodes).toEqual([]);
  expect(await dumpDatabase()).toBe(before);
});

test("a file with 200 bad rows changes nothing and deactivates nobody", async () => {
  await importFiles(buildNorthFiles(201));
  const before = await dumpDatabase();
  const people = [
    PEOPLE_HEADER,
    "S201,north,student,Renamed",
    ...buildLines(200, (n) => `S${n},north,pupil,Student ${n}`),
  ];

  await expect(importFiles({ "people.csv": people }, { allowLeavers: true })).rejects.toThrow(
    "…and 150 more.\nNothing was imported.",
  );
  expect(await dumpDatabase()).toBe(before);
});

test("an import whose codes cannot be saved changes nothing", async () => {
  const before = await dumpDatabase();
  const saveIssuedCodes = () => Promise.reject(new Error("disk full"));
  await expect(importFiles(ALL_FILES, { saveIssuedCodes })).rejects.toThrow("disk full");
  expect(await dumpDatabase()).toBe(before);
});

test("an import killed halfway leaves nothing", async () => {
  const before = await dumpDatabase();
  const directory = await writeFiles(ALL_FILES);
  const command = [
    "server/src/admin/main.ts",
    "import",
    directory,
    `--codes-out=${directory}/codes.csv`,
  ];

  await runWithSnapshotsLocked(async () => {
    const child = spawn(process.execPath, ["--require", "tsx/cjs", ...command], {
      env: server.environment,
    });
    await waitForBlockedImports(1).finally(() => child.kill("SIGKILL"));
    await once(child, "exit");
  });

  // The lock is free once the killed import's transaction has ended.
  await queryRows(LOCK_ROSTER_SQL);
  expect(await dumpDatabase()).toBe(before);
});

test("two imports at once don't interleave", async () => {
  const imports = [];
  await runWithSnapshotsLocked(async () => {
    imports.push(importFiles(ALL_FILES));
    await waitForBlockedImports(1);
    const people = ALL_FILES["people.csv"].filter((line) => !line.startsWith("S30,"));
    imports.push(importFiles({ ...ALL_FILES, "people.csv": people }));
    await waitForBlockedImports(2);
  });

  const [first, second] = await Promise.all(imports);
  expect(first.people).toMatchObject({ created: 32, unchanged: 0, leaving: 0 });
  expect(second.people).toMatchObject({ created: 0, unchanged: 31, leaving: 1 });
});

test("a large import leaves fresh planner statistics", async () => {
  await importFiles(buildNorthFiles(600));
  const [{ estimate, actual }] = await queryRows(
    "select reltuples as estimate, (select count(*)::int from users) as actual from pg_class where oid = 'users'::regclass",
  );
  expect(estimate).toBe(actual);
});

test("progress reports each phase of a file", async () => {
  const events = [];
  await importFiles(buildNorthFiles(2), { reportProgress: (event) => events.push(event) });
  const peopleEvents = events.filter(({ fileName }) => fileName === "people.csv");
  expect([...new Set(peopleEvents.map(({ phase }) => phase))]).toEqual([
    "reading",
    "checking",
    "saving",
  ]);
  expect(peopleEvents.at(-1)).toMatchObject({ checkedRowCount: 3, rowCount: 3 });
});
