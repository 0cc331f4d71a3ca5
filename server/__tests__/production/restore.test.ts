import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { ROLES } from "@waymark/contract/common";
import supertest from "supertest";

import { connectBackend } from "../../../dev/backend";
import { CAST } from "../../../dev/demo/cast";
import { loadDemo } from "../../../dev/demo/load-demo";
import { REPOSITORY_ROOT } from "../../../dev/expo-cli";
import { findPostgresProgram, startPostgresCluster } from "../../../dev/postgres-cluster";
import { serveOnLoopback } from "../../../dev/stand-ins/stand-in";
import { createApp } from "../../src/app";
import { users } from "../../src/db/schema/people";
import { createDependencies } from "../../src/dependencies";
import { createSession } from "../../src/features/auth/sessions";
import { createLogger } from "../../src/logger";
import { readSettings } from "../../src/settings";
import { createSignInSteps } from "../auth/sign-in-steps";
import { setUpCleanup } from "./cleanup";

const logger = createLogger("fatal");
const closeAfterAll = setUpCleanup();
const tokens = {};
let original, restored, inbox, people;

/** Runs the first shell block under `heading` in the operations page. */
async function runDocumentedSteps(heading, environment) {
  const page = await readFile(path.join(REPOSITORY_ROOT, "docs/operations.md"), "utf8");
  const [, script] = page.split(`# ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  const binDirectory = path.dirname(await findPostgresProgram("pg_dump"));
  await promisify(execFile)("sh", ["-euc", script], {
    cwd: REPOSITORY_ROOT,
    env: { ...environment, PATH: [binDirectory, process.env.PATH].join(path.delimiter) },
  });
}

async function serveApi(dependencies) {
  const { url } = closeAfterAll(await serveOnLoopback(createApp(dependencies)));
  return {
    createClient: () => supertest(url),
    getAs: (role, apiPath) => supertest(url).get(apiPath).auth(tokens[role], { type: "bearer" }),
    queryRows: async (text) => (await dependencies.ownerDb.execute(text)).rows,
  };
}

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "waymark-dump-"));
  closeAfterAll({ close: () => rm(directory, { recursive: true }) });
  const oldCluster = closeAfterAll(await startPostgresCluster());
  const newCluster = closeAfterAll(await startPostgresCluster());

  const backend = closeAfterAll(await connectBackend(oldCluster.databaseUrl, logger));
  const { ownerDb } = backend.dependencies;
  await loadDemo(backend.dependencies);
  people = Object.fromEntries(
    (await ownerDb.select().from(users)).map((user) => [user.platformId, user]),
  );
  for (const role of ROLES) {
    tokens[role] = (await createSession(ownerDb, people[role], new Date())).token;
  }

  const oldEnvironment = { ...backend.environment, DUMP_FILE: path.join(directory, "dump") };
  const newEnvironment = { ...oldEnvironment, DATABASE_URL: newCluster.databaseUrl };
  await runDocumentedSteps("Backup", oldEnvironment);
  await runDocumentedSteps("Restore", newEnvironment);

  inbox = backend.inbox;
  original = await serveApi(backend.dependencies);
  restored = await serveApi(
    closeAfterAll(createDependencies(readSettings(newEnvironment), logger)),
  );
}, 120_000);

test.each([
  [
    "rows",
    `select tablename, md5(query_to_xml(format('select t::text from %I t order by 1', tablename), false, false, '')::text)
    from pg_tables where schemaname = 'public' order by 1`,
  ],
  ["row security flags", "select tablename, rowsecurity from pg_tables order by 1, 2"],
  ["policies", "select * from pg_policies order by tablename, policyname"],
  [
    "grants",
    `select table_name, column_name, privilege_type from information_schema.column_privileges
    where grantee = 'waymark_app' order by 1, 2, 3`,
  ],
  ["function grants", "select proname, proacl from pg_proc where prosecdef order by 1"],
])("the restored database has the same %s", async (_, query) => {
  const expectedRows = await original.queryRows(query);

  expect(expectedRows).not.toEqual([]);
  expect(await restored.queryRows(query)).toEqual(expectedRows);
});

test.each(ROLES)("a %s's session reads the same profile", async (role) => {
  const profilePath = `/students/${people.student.id}`;
  const { body } = await original.getAs(role, profilePath).expect(200);

  await restored.getAs(role, profilePath).expect(200, body);
});

test.each([
  ["student", "classmate"],
  ["parent", "otherStudent"],
  ["teacher", "otherStudent"],
  ["counsellor", "otherSchoolStudent"],
])("a %s is still refused %s", async (role, studentKey) => {
  await restored.getAs(role, `/students/${people[studentKey].id}/risk`).expect(403);
});

test("a privacy code still signs in", async () => {
  const { signIn } = createSignInSteps({ createClient: restored.createClient, inbox });

  expect((await signIn(CAST.parent)).body.role).toBe("parent");
});
