import { eq } from "drizzle-orm";

import { waitUntil } from "../../../dev/wait-until";
import { actionItems, cases } from "../../src/db/schema/cases";
import { db } from "../../src/db/scope";
import {
  buildActionItem,
  closeCase,
  insertActionItem,
  insertCase,
  insertCaseReport,
  prepareForClosing,
} from "../support/case-fixtures";
import { insertImportedReport } from "../support/fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();
let counsellor, studentCase;

beforeEach(async () => {
  counsellor = server.createClientAs("counsellor");
  studentCase = await insertCase(server);
});

const requestClosing = () => counsellor.post(`/cases/${studentCase.id}/close`);
const setStatus = (status) => server.updateRow(cases, studentCase.id, { status });
const closeWithSql = () =>
  db.update(cases).set({ status: "closed" }).where(eq(cases.id, studentCase.id));

test("a monitoring case with a final report and no unfinished item closes", async () => {
  await insertActionItem(server, studentCase, { done: true });
  await prepareForClosing(server, studentCase);

  const { body } = await requestClosing().expect(200);

  expect(body.status).toBe("closed");
});

test("a refusal lists every reason", async () => {
  await insertActionItem(server, studentCase);
  await insertActionItem(server, studentCase);
  await insertCaseReport(server, studentCase);

  const { body } = await requestClosing().expect(422);

  expect(body.reason).toBe(
    "The case must be in monitoring first. 2 action items are unfinished. The report is still a draft.",
  );
});

test("neither an imported report nor an earlier case's report counts", async () => {
  await insertImportedReport(server, "student");
  await closeCase(server, studentCase);
  studentCase = await insertCase(server);
  await setStatus("monitoring");

  const { body } = await requestClosing().expect(422);

  expect(body.reason).toBe("There is no final report.");
});

test("a reopened case closes only with a new final report", async () => {
  await closeCase(server, studentCase);
  await setStatus("open");
  await setStatus("monitoring");
  const { body } = await requestClosing().expect(422);
  expect(body.reason).toBe("A reopened case needs a new final report.");

  const draft = await insertCaseReport(server, studentCase);
  await counsellor.post(`/reports/${draft.id}/finalise`).expect(200);

  await requestClosing().expect(200);
});

test.each([
  ["is open", () => setStatus("open")],
  ["has an unfinished item", () => insertActionItem(server, studentCase)],
  [
    "was reopened after its report",
    async () => {
      for (const status of ["closed", "open", "monitoring"]) await setStatus(status);
    },
  ],
])("plain SQL cannot close a case that %s", async (_description, addBlocker) => {
  await prepareForClosing(server, studentCase);
  await addBlocker();

  await expect(server.runAs("counsellor", closeWithSql)).rejects.toMatchObject({
    cause: { constraint: "case_closable" },
  });
});

describe("concurrent transactions", () => {
  async function isAnyQueryBlocked() {
    const { rowCount } = await server.ownerDb.$client.query(
      "select from pg_stat_activity where datname = current_database() and pg_blocking_pids(pid) <> '{}'",
    );
    return rowCount > 0;
  }

  /** Commits `firstStatement` only once `secondStatement` waits for it. Returns the second's error. */
  async function runOverlapping(firstStatement, secondStatement) {
    let secondResult;
    await server.runAs("counsellor", async () => {
      await firstStatement();
      secondResult = server.runAs("counsellor", secondStatement).catch((error) => error.cause);
      await waitUntil("the second statement is blocked", isAnyQueryBlocked);
    });
    return secondResult;
  }

  const ITEM_WRITES = [
    ["adding an item", () => db.insert(actionItems).values(buildActionItem(studentCase))],
    ["unticking an item", () => db.update(actionItems).set({ done: false })],
  ];

  beforeEach(async () => {
    await insertActionItem(server, studentCase, { done: true });
    await prepareForClosing(server, studentCase);
  });

  test.each(ITEM_WRITES)("%s fails when closing came first", async (_description, writeItem) => {
    expect(await runOverlapping(closeWithSql, writeItem)).toMatchObject({
      constraint: "case_not_closed",
    });
  });

  test.each(ITEM_WRITES)("closing fails when %s came first", async (_description, writeItem) => {
    expect(await runOverlapping(writeItem, closeWithSql)).toMatchObject({
      constraint: "case_closable",
    });
  });

  test("of a close request and an add request sent together, exactly one succeeds", async () => {
    for (let round = 0; round < 15; round++) {
      const [closing, adding] = await Promise.all([
        requestClosing(),
        counsellor
          .post(`/cases/${studentCase.id}/action-items`)
          .send({ text: "Call home", assigneeId: server.ids.teacher }),
      ]);
      expect([
        [200, 422],
        [422, 201],
      ]).toContainEqual([closing.status, adding.status]);

      await setStatus("open");
      await server.ownerDb.delete(actionItems);
      await prepareForClosing(server, studentCase);
    }
  });
});
