import { add } from "date-fns/add";
import { eq } from "drizzle-orm";
import { Logger, runOnce } from "graphile-worker";
import supertest from "supertest";

import { startBackend } from "../../../dev/backend";
import { dropDatabase, generateDatabaseName } from "../../../dev/databases";
import { CAST } from "../../../dev/demo/cast";
import { serveOnLoopback } from "../../../dev/stand-ins/stand-in";
import { createApp } from "../../src/app";
import { sessions } from "../../src/db/schema/auth";
import { runInScope } from "../../src/db/scope";
import { JOBS } from "../../src/features/jobs";
import { hashToken } from "../../src/hasher";
import { buildTaskList } from "../../src/jobs/worker";
import { createLogger } from "../../src/logger";
import { seedCast } from "./seed-cast";

/** 12:00 on a Thursday at Riverside High. */
export const START_TIME = "2027-01-07T09:00:00.000Z";

function createTestClock() {
  let time = new Date(START_TIME);
  return {
    getTime: () => time,
    setTime: (value) => (time = new Date(value)),
    advanceTime: (duration) => (time = add(time, duration)),
  };
}

/** TRUNCATE would rewrite every table's and index's file, which takes longer than most tests. */
async function deleteAllRows(pool) {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'installation'",
  );
  // In one statement, foreign keys are checked only after every table is empty.
  const deletes = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  await pool.query(`
    delete from student_profiles;
    with ${deletes.join(", ")} select;
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
}

/**
 * Serves the real app on a new database for one test file. Before each test the database holds
 * only the cast's roster, each member has a session, and the clock is at START_TIME.
 * With `{ resetEachTest: false }` that state is set once, for a file that seeds in `beforeAll`.
 */
export function setUpTestServer({ resetEachTest = true, overrideDependencies = () => ({}) } = {}) {
  const databaseName = generateDatabaseName("test");
  const getToken = (castKey) => `token-of-${castKey}`;
  let backend, listener;

  const server = {
    clock: createTestClock(),
    logLines: [],
    /** HTTP requests with no session. */
    createClient: () => supertest(listener.url),
    /** HTTP requests as a cast member. */
    createClientAs: (castKey) =>
      supertest.agent(listener.url).auth(getToken(castKey), { type: "bearer" }),
    /** Runs `operation` in a cast member's database scope. */
    runAs: (castKey, operation) =>
      runInScope(
        server.dependencies.restrictedPool,
        { tokenHash: hashToken(getToken(castKey)), now: server.clock.getTime() },
        async (actor) => operation(await actor),
      ),
    /** Inserts one row as the owner and returns it. */
    insertRow: async (table, values) =>
      (await server.ownerDb.insert(table).values(values).returning())[0],
    updateRow: (table, id, values) =>
      server.ownerDb.update(table).set(values).where(eq(table.id, id)),
    /** The `studentId` and `schoolId` columns of a record about a cast member. */
    getStudentColumns: (castKey) => ({
      studentId: server.ids[castKey],
      schoolId: server.ids[CAST[castKey].school],
    }),
    runDueJobs: () =>
      runOnce({
        pgPool: server.ownerDb.$client,
        taskList: buildTaskList(JOBS, server.dependencies),
        noHandleSignals: true,
        logger: new Logger(() => () => undefined),
      }),
  };

  async function resetState() {
    server.clock.setTime(START_TIME);
    server.logLines.length = 0;
    Object.assign(server.inbox, { messages: [], isUnavailable: false });
    Object.assign(server.aiService, { requests: [], mode: "working" });
    await deleteAllRows(server.ownerDb.$client);
    server.ids = await seedCast(server.dependencies);
    await server.ownerDb.insert(sessions).values(
      Object.keys(CAST).map((castKey) => ({
        userId: server.ids[castKey],
        tokenHash: hashToken(getToken(castKey)),
        createdAt: new Date(START_TIME),
        expiresAt: add(START_TIME, { years: 10 }),
      })),
    );
  }

  beforeAll(async () => {
    backend = await startBackend(
      databaseName,
      createLogger("info", { write: (line) => server.logLines.push(line) }),
    );
    const dependencies = {
      ...backend.dependencies,
      clock: server.clock,
      ...overrideDependencies(backend),
    };
    listener = await serveOnLoopback(createApp(dependencies));
    const { inbox, aiService, environment } = backend;
    Object.assign(server, {
      url: listener.url,
      dependencies,
      ownerDb: dependencies.ownerDb,
      inbox,
      aiService,
      environment,
    });
  });

  (resetEachTest ? beforeEach : beforeAll)(resetState);

  afterAll(async () => {
    await listener?.close();
    await backend?.close();
    await dropDatabase(databaseName);
  });

  return server;
}
