import { randomUUID } from "node:crypto";

import { actionItems, meetings } from "../../src/db/schema/cases";
import { reports } from "../../src/db/schema/reports";
import { insertCase } from "../support/case-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer();

describe.each([
  {
    resource: "meetings",
    table: meetings,
    textField: "notes",
    buildFields: () => ({ at: START_TIME }),
  },
  {
    resource: "action-items",
    table: actionItems,
    textField: "text",
    buildFields: () => ({ assigneeId: server.ids.secondCounsellor }),
  },
  {
    resource: "reports",
    table: reports,
    textField: "body",
    buildFields: () => ({ title: "Attendance" }),
  },
])("$resource", ({ resource, table, textField, buildFields }) => {
  let counsellor, studentCase, id, recordPath;

  const createRecord = (text, caseId = studentCase.id) =>
    counsellor
      .post(`/cases/${caseId}/${resource}`)
      .send({ ...buildFields(), id, [textField]: text });
  const listStoredTexts = async () =>
    (await server.ownerDb.select().from(table)).map((row) => row[textField]);

  beforeEach(async () => {
    counsellor = server.createClientAs("counsellor");
    studentCase = await insertCase(server);
    id = randomUUID();
    recordPath = `/${resource}/${id}`;
  });

  test("a double tap makes one record", async () => {
    await Promise.all([createRecord("First").expect(201), createRecord("First").expect(201)]);

    expect(await listStoredTexts()).toEqual(["First"]);
  });

  test("an id that another case already uses answers 403", async () => {
    await createRecord("First");
    const otherCase = await insertCase(server, "classmate");

    await createRecord("Second", otherCase.id).expect(403);
  });

  test("a stale edit answers 409 and keeps the stored text", async () => {
    const { version } = (await createRecord("First")).body;
    await counsellor
      .patch(recordPath)
      .send({ [textField]: "Second", version })
      .expect(200);

    await counsellor
      .patch(recordPath)
      .send({ [textField]: "Stale", version })
      .expect(409);

    expect(await listStoredTexts()).toEqual(["Second"]);
  });

  test("a colleague can neither edit nor delete it", async () => {
    await createRecord("First");
    const colleague = server.createClientAs("secondCounsellor");

    await colleague
      .patch(recordPath)
      .send({ [textField]: "Second" })
      .expect(403);
    await colleague.delete(recordPath).expect(403);
  });

  test("the author deletes it", async () => {
    await createRecord("First");

    await counsellor.delete(recordPath).expect(204);

    expect(await listStoredTexts()).toEqual([]);
  });
});
