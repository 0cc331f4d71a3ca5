import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { auditEvents } from "../../src/db/schema/audit";
import { actionItems, caseEvents, cases, meetings } from "../../src/db/schema/cases";
import { studentProfiles } from "../../src/db/schema/people";
import { reports, reportShares } from "../../src/db/schema/reports";
import {
  closeCase,
  insertActionItem,
  insertCase,
  insertCaseReport,
  insertMeeting,
  insertReportShare,
  prepareForClosing,
} from "../support/case-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();
let counsellor, colleague;

beforeEach(() => {
  counsellor = server.createClientAs("counsellor");
  colleague = server.createClientAs("secondCounsellor");
});

const getCase = async ({ id }) => (await counsellor.get(`/cases/${id}`).expect(200)).body;

describe("opening", () => {
  test("a new case is open and belongs to the counsellor who opened it", async () => {
    const { body } = await counsellor
      .post("/cases")
      .send({ studentId: server.ids.student })
      .expect(201);

    expect(body).toMatchObject({
      status: "open",
      ownerId: server.ids.counsellor,
      openedAt: START_TIME,
      studentName: "Defne Aydın",
    });
  });

  test("two counsellors opening a case at once get the same case", async () => {
    const [first, second] = await Promise.all(
      [counsellor, colleague].map((client) =>
        client.post("/cases").send({ studentId: server.ids.student }).expect(201),
      ),
    );

    expect(second.body.id).toBe(first.body.id);
    expect(await server.ownerDb.$count(caseEvents)).toBe(1);
  });

  test("another school's student, a teacher and an unknown id all answer 403", async () => {
    await insertCase(server, "otherSchoolStudent", "otherSchoolCounsellor");

    for (const studentId of [server.ids.otherSchoolStudent, server.ids.teacher, randomUUID()]) {
      await counsellor.post("/cases").send({ studentId }).expect(403);
    }
  });
});

describe("reading", () => {
  test("the list holds the school's cases and counts items due before today", async () => {
    const studentCase = await insertCase(server);
    await insertCase(server, "otherSchoolStudent", "otherSchoolCounsellor");
    await insertActionItem(server, studentCase, { dueDate: "2027-01-06" });
    await insertActionItem(server, studentCase, { dueDate: "2027-01-06", done: true });
    await insertActionItem(server, studentCase, { dueDate: "2027-01-07" });

    const { body } = await colleague.get("/cases").expect(200);

    expect(body.items).toMatchObject([
      { id: studentCase.id, className: "10-B", overdueItemCount: 1 },
    ]);
  });

  test("reading a case is audited", async () => {
    await getCase(await insertCase(server));

    expect(await server.ownerDb.select().from(auditEvents)).toMatchObject([
      { kind: "case_opened", actorId: server.ids.counsellor, subjectId: server.ids.student },
    ]);
  });
});

describe("changing status", () => {
  test("each change adds one event, and a repeat adds none", async () => {
    const studentCase = await insertCase(server);
    const path = `/cases/${studentCase.id}`;
    for (const status of ["monitoring", "monitoring", "open"]) {
      await counsellor.patch(path).send({ status }).expect(200);
    }
    await prepareForClosing(server, studentCase);
    await counsellor.post(`${path}/close`).expect(200);
    await counsellor.post(`${path}/close`).expect(200);
    await counsellor.patch(path).send({ status: "open" }).expect(200);

    const { events } = await getCase(studentCase);

    expect(events.map((event) => event.kind)).toEqual([
      "monitoring_started",
      "monitoring_stopped",
      "closed",
      "reopened",
    ]);
  });

  test("a colleague can neither move nor close the case", async () => {
    const studentCase = await insertCase(server);
    await prepareForClosing(server, studentCase);

    await colleague.patch(`/cases/${studentCase.id}`).send({ status: "open" }).expect(403);
    await colleague.post(`/cases/${studentCase.id}/close`).expect(403);
  });
});

describe("taking over", () => {
  test("the new owner gets the unfinished items and the draft, and nothing else", async () => {
    const { counsellor: previousId, secondCounsellor: newId, teacher: teacherId } = server.ids;
    const studentCase = await insertCase(server);
    await insertMeeting(server, studentCase);
    await insertActionItem(server, studentCase, { dueDate: "2027-02-01" });
    await insertActionItem(server, studentCase, { dueDate: "2027-02-02", assigneeId: teacherId });
    await insertActionItem(server, studentCase, { dueDate: "2027-02-03", done: true });
    await insertCaseReport(server, studentCase);
    await insertCaseReport(server, studentCase, {
      status: "final",
      createdAt: new Date("2026-12-01"),
    });

    await colleague.post(`/cases/${studentCase.id}/take-over`).expect(200);

    expect(await getCase(studentCase)).toMatchObject({
      ownerId: newId,
      events: [{ kind: "taken_over", actorName: "Tom Becker" }],
      meetings: [{ authorId: previousId }],
      actionItems: [
        { authorId: newId, assigneeId: newId },
        { authorId: newId, assigneeId: teacherId },
        { authorId: previousId, assigneeId: previousId },
      ],
      reports: [
        { status: "draft", authorId: newId },
        { status: "final", authorId: previousId },
      ],
    });
  });
});

describe("a closed case", () => {
  let casePath, paths;

  beforeEach(async () => {
    const studentCase = await insertCase(server);
    casePath = `/cases/${studentCase.id}`;
    paths = {
      case: casePath,
      meeting: `/meetings/${(await insertMeeting(server, studentCase)).id}`,
      item: `/action-items/${(await insertActionItem(server, studentCase, { done: true })).id}`,
      draft: `/reports/${(await insertCaseReport(server, studentCase)).id}`,
    };
    await insertReportShare(
      server,
      await insertCaseReport(server, studentCase, { status: "final" }),
      "parent",
    );
    await closeCase(server, studentCase);
  });

  test.each([
    ["patch", "case", ""],
    ["post", "case", "/meetings"],
    ["post", "case", "/action-items"],
    ["post", "case", "/reports"],
    ["patch", "meeting", ""],
    ["delete", "meeting", ""],
    ["patch", "item", ""],
    ["delete", "item", ""],
    ["patch", "draft", ""],
    ["delete", "draft", ""],
    ["post", "draft", "/finalise"],
  ])("refuses %s %s%s", async (method, record, suffix) => {
    const validFields = {
      status: "monitoring",
      at: START_TIME,
      text: "New",
      assigneeId: server.ids.counsellor,
      title: "New",
      body: "New",
    };

    const { body } = await counsellor[method](paths[record] + suffix)
      .send(validFields)
      .expect(422);

    expect(body.code).toBe("case_closed");
  });

  test("cannot be taken over", async () => {
    await colleague.post(`${casePath}/take-over`).expect(422);
  });

  test("belongs to the counsellor who reopens it", async () => {
    const { body } = await colleague.patch(casePath).send({ status: "open" }).expect(200);

    expect(body).toMatchObject({ status: "open", ownerId: server.ids.secondCounsellor });
  });

  test("cannot be reopened while the student has another case", async () => {
    await insertCase(server);

    const { body } = await counsellor.patch(casePath).send({ status: "open" }).expect(422);

    expect(body.code).toBe("active_case_exists");
  });

  test("is erased with its student", async () => {
    await server.ownerDb
      .delete(studentProfiles)
      .where(eq(studentProfiles.userId, server.ids.student));

    for (const table of [cases, meetings, actionItems, reports, reportShares]) {
      expect(await server.ownerDb.$count(table)).toBe(0);
    }
  });
});
