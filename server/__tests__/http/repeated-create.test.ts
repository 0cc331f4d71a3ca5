import { randomUUID } from "node:crypto";

import { createPlan } from "../../src/features/plans/plans.queries";
import { insertCase } from "../support/case-fixtures";
import { setUpTestServer, START_TIME } from "../support/test-server";

const server = setUpTestServer({ resetEachTest: false });
let counsellor, studentCase;

beforeAll(async () => {
  counsellor = server.createClientAs("counsellor");
  studentCase = await insertCase(server);
});

describe.each([
  {
    resource: "meetings",
    content: { at: START_TIME, notes: "First" },
    changes: { notes: "Second" },
  },
  {
    resource: "action-items",
    isInCase: true,
    content: { text: "First" },
    changes: { text: "Second" },
  },
  {
    resource: "reports",
    isInCase: true,
    content: { title: "Attendance", body: "First" },
    changes: { body: "Second" },
  },
  { resource: "tasks", content: { title: "First", detail: "" }, changes: { title: "Second" } },
  {
    resource: "surveys",
    content: { openFrom: "2027-01-07", openTo: "2027-01-14" },
    changes: { openFrom: "2027-01-07", openTo: "2027-01-21" },
  },
  {
    resource: "plans",
    content: { goals: "First", interventions: [], reviewDate: "2027-02-01" },
    changes: { goals: "Second" },
  },
  {
    resource: "seating",
    editMethod: "put",
    content: { rows: 2, cols: 2 },
    changes: { rows: 3, cols: 3, seats: [], rules: [] },
  },
])("$resource", ({ resource, isInCase, editMethod = "patch", content, changes }) => {
  let id;

  const createRecord = (values = {}) =>
    counsellor.post(isInCase ? `/cases/${studentCase.id}/${resource}` : `/${resource}`).send({
      id,
      studentId: server.ids.student,
      classId: server.ids.class10B,
      assigneeId: server.ids.teacher,
      ...content,
      ...values,
    });

  beforeEach(async () => {
    id = randomUUID();
    await createRecord().expect(201);
  });

  test("a retry with corrected content stores the correction", async () => {
    const { body } = await createRecord(changes).expect(201);

    expect(body).toMatchObject({ id, ...changes });
  });

  test("a retry that arrives after an edit answers 409", async () => {
    await counsellor[editMethod](`/${resource}/${id}`).send(changes).expect(200);

    await createRecord().expect(409);
  });
});

test("a layout's id cannot be reused for another class", async () => {
  const layout = { id: randomUUID(), rows: 2, cols: 2 };
  const saveLayout = (classId) => counsellor.post("/seating").send({ ...layout, classId });
  await saveLayout(server.ids.class10B).expect(201);

  await saveLayout(server.ids.class11C).expect(403);
});

// `support_plans` has a second unique index on `id`. The race is narrow, so it is run many times.
test("concurrent creates with one id all succeed", async () => {
  const content = { goals: "First", interventions: [], reviewDate: "2027-02-01" };

  for (let round = 0; round < 30; round++) {
    const plan = { ...content, id: randomUUID(), studentId: server.ids.student };
    const planIds = await Promise.all(
      Array.from({ length: 8 }, () => server.runAs("teacher", (actor) => createPlan(actor, plan))),
    );
    expect(new Set(planIds)).toEqual(new Set([plan.id]));
  }
});
