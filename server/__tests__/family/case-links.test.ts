import { eq } from "drizzle-orm";

import { alerts } from "../../src/db/schema/alerts";
import { studentProfiles } from "../../src/db/schema/people";
import { tasks } from "../../src/db/schema/tasks";
import { closeCase, insertCase } from "../support/case-fixtures";
import { insertAlert, insertTask } from "../support/family-fixtures";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

async function insertInClosedCase(insertRecord) {
  const studentCase = await insertCase(server);
  const record = await insertRecord(server, { caseId: studentCase.id });
  await closeCase(server, studentCase);
  return record;
}

describe.each([
  {
    resource: "tasks",
    table: tasks,
    reader: "student",
    insertRecord: insertTask,
    content: { title: "New", detail: "" },
  },
  {
    resource: "alerts",
    table: alerts,
    reader: "parent",
    insertRecord: insertAlert,
    content: { kind: "warning", text: "New" },
  },
])("$resource", ({ resource, table, reader, insertRecord, content }) => {
  const createCounsellorClient = () => server.createClientAs("counsellor");
  const sendFromCase = (caseId) =>
    createCounsellorClient()
      .post(`/${resource}`)
      .send({ ...content, studentId: server.ids.student, caseId });

  test("the counsellor gets the case id", async () => {
    const studentCase = await insertCase(server);

    const { body } = await sendFromCase(studentCase.id);

    expect(body.caseId).toBe(studentCase.id);
  });

  test(`the ${reader} does not get the case id`, async () => {
    await sendFromCase((await insertCase(server)).id);

    const { body } = await server
      .createClientAs(reader)
      .get(`/students/${server.ids.student}/${resource}`);

    expect(body.items).toMatchObject([{ caseId: null, isEditable: false }]);
  });

  test("another student's case is refused", async () => {
    const otherCase = await insertCase(server, "classmate");

    await sendFromCase(otherCase.id).expect(403);
  });

  test("a closed case takes no new record", async () => {
    const { caseId } = await insertInClosedCase(insertRecord);

    const { body } = await sendFromCase(caseId);

    expect(body.code).toBe("case_closed");
  });

  test.each(["patch", "delete"])("a closed case's record refuses %s", async (method) => {
    const { id } = await insertInClosedCase(insertRecord);

    const { body } = await createCounsellorClient()[method](`/${resource}/${id}`);

    expect(body.code).toBe("case_closed");
  });

  test("erasing the student erases a closed case's record", async () => {
    await insertInClosedCase(insertRecord);

    await server.ownerDb
      .delete(studentProfiles)
      .where(eq(studentProfiles.userId, server.ids.student));

    expect(await server.ownerDb.$count(table)).toBe(0);
  });
});

test("a student can finish a task after its case has closed", async () => {
  const { id } = await insertInClosedCase(insertTask);

  await server.createClientAs("student").patch(`/tasks/${id}`).send({ status: "done" }).expect(200);
});

test("a parent can acknowledge an alert after its case has closed", async () => {
  const { id } = await insertInClosedCase(insertAlert);

  await server.createClientAs("parent").post(`/alerts/${id}/acknowledge`).expect(200);
});
