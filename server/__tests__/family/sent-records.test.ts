import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { alerts } from "../../src/db/schema/alerts";
import { parentLinks, studentProfiles } from "../../src/db/schema/people";
import { surveys } from "../../src/db/schema/surveys";
import { tasks } from "../../src/db/schema/tasks";
import { setUpTestServer } from "../support/test-server";

const server = setUpTestServer();

describe.each([
  {
    resource: "tasks",
    table: tasks,
    content: { title: "First", detail: "" },
    changes: { title: "Second" },
  },
  {
    resource: "alerts",
    table: alerts,
    content: { kind: "warning", text: "First" },
    changes: { text: "Second" },
  },
  {
    resource: "surveys",
    table: surveys,
    content: { openFrom: "2027-01-07", openTo: "2027-01-14" },
    changes: { openFrom: "2027-01-07", openTo: "2027-01-21" },
  },
])("$resource", ({ resource, table, content, changes }) => {
  const listRows = () => server.ownerDb.select().from(table);

  const sendToStudent = (body, castKey = "counsellor") =>
    server
      .createClientAs(castKey)
      .post(`/${resource}`)
      .send({ ...content, studentId: server.ids.student, ...body });

  const sendToClass = (body, classId = server.ids.class10B) =>
    server
      .createClientAs("counsellor")
      .post(`/classes/${classId}/${resource}`)
      .send({ ...content, ...body });

  const editRecord = (id, body, castKey = "counsellor") =>
    server.createClientAs(castKey).patch(`/${resource}/${id}`).send(body);

  // Gives both students of 10-B a linked parent.
  beforeEach(() =>
    server.insertRow(parentLinks, {
      ...server.getStudentColumns("classmate"),
      parentId: server.ids.otherParent,
    }),
  );

  test("a double tap makes one record", async () => {
    const id = randomUUID();

    await Promise.all([sendToStudent({ id }).expect(201), sendToStudent({ id }).expect(201)]);

    expect(await listRows()).toMatchObject([{ id }]);
  });

  test("an id cannot be reused for another student", async () => {
    const { body } = await sendToStudent();

    await sendToStudent({ id: body.id, studentId: server.ids.sibling }).expect(403);
  });

  test("a colleague cannot overwrite a record by reusing its id", async () => {
    const { body } = await sendToStudent();

    await sendToStudent({ ...changes, id: body.id }, "secondCounsellor").expect(403);
  });

  test("a student of another school is refused", async () => {
    await sendToStudent({ studentId: server.ids.otherSchoolStudent }).expect(403);
  });

  test("a stale edit is refused and changes nothing", async () => {
    const { id, version } = (await sendToStudent()).body;
    await editRecord(id, { ...changes, version }).expect(200);

    await editRecord(id, { ...content, version }).expect(409);

    expect(await listRows()).toMatchObject([changes]);
  });

  test("only the author edits a record", async () => {
    const { body } = await sendToStudent();

    await editRecord(body.id, changes, "secondCounsellor").expect(403);
  });

  test("the author deletes a record", async () => {
    const { body } = await sendToStudent();

    await server.createClientAs("counsellor").delete(`/${resource}/${body.id}`).expect(204);

    expect(await listRows()).toEqual([]);
  });

  test("erasing the student erases the record", async () => {
    await sendToStudent().expect(201);

    await server.ownerDb
      .delete(studentProfiles)
      .where(eq(studentProfiles.userId, server.ids.student));

    expect(await listRows()).toEqual([]);
  });

  test("a double tap on a send to a class makes one record per student", async () => {
    const id = randomUUID();

    await Promise.all([sendToClass({ id }).expect(201), sendToClass({ id }).expect(201)]);

    expect((await listRows()).map((row) => row.studentId).sort()).toEqual(
      [server.ids.student, server.ids.classmate].sort(),
    );
  });

  test("a class of another school is refused", async () => {
    await sendToClass({}, server.ids.hillcrestClass).expect(403);
  });

  test("a batch edit changes every record of the batch", async () => {
    const { students } = (await sendToClass()).body;

    await editRecord(students[0].recordId, { ...changes, isBatchEdit: true }).expect(200);

    expect(await listRows()).toMatchObject([changes, changes]);
  });

  test("a batch edit leaves records outside the batch unchanged", async () => {
    const separateId = (await sendToStudent()).body.id;
    const { students } = (await sendToClass()).body;

    await editRecord(students[0].recordId, { ...changes, isBatchEdit: true }).expect(200);

    expect(await listRows().where(eq(table.id, separateId))).toMatchObject([content]);
  });

  test("deleting a batch deletes its records", async () => {
    const { body } = await sendToClass();

    await server.createClientAs("counsellor").delete(`/batches/${body.id}`).expect(204);

    expect(await listRows()).toEqual([]);
  });
});
