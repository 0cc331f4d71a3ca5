import { seatingPlans, seatingRules, seatingSeats } from "../../../src/db/schema/seating";
import { allowCommands } from "../allow-commands";

const PLANS = {
  byTeacher: { author: "teacher", classKey: "class10B" },
  byCounsellor: { author: "counsellor", classKey: "class11C" },
  ofClassNotTaught: { author: "teacher", classKey: "class8A" },
};

function buildPlanValues({ ids, clock }, { author, classKey }) {
  return {
    classId: ids[classKey],
    schoolId: ids.riverside,
    authorId: ids[author],
    rows: 2,
    cols: 2,
    updatedAt: clock.getTime(),
  };
}

/** Inserts each of PLANS. `seedPlanRows` adds its child rows and returns a row to try inserting. */
const createPerPlanSeeder = (seedPlanRows) => async (server) => {
  const seeded = { keys: {}, newRows: {} };
  for (const [label, plan] of Object.entries(PLANS)) {
    const planValues = buildPlanValues(server, plan);
    const { id: planId } = await server.insertRow(seatingPlans, planValues);
    seeded.keys[label] = planId;
    seeded.newRows[label] = await seedPlanRows({ server, planId, planValues });
  }
  return seeded;
};

function buildExpectedAccess(authorCommands) {
  return {
    teacher: { select: ["byTeacher"], ...allowCommands(authorCommands, "byTeacher") },
    secondTeacher: { select: ["byTeacher"] },
    otherTeacher: { select: ["byCounsellor"] },
    counsellor: { select: Object.keys(PLANS), ...allowCommands(authorCommands, "byCounsellor") },
    secondCounsellor: { select: Object.keys(PLANS) },
  };
}

export const seatingPlansEntry = {
  table: seatingPlans,
  updateColumn: "rows",
  seedRows: createPerPlanSeeder(({ planValues }) => planValues),
  expected: buildExpectedAccess(["insert", "update", "delete"]),
};

export const seatingSeatsEntry = {
  table: seatingSeats,
  keyExpression: "plan_id",
  updateColumn: "col",
  seedRows: createPerPlanSeeder(async ({ server, planId }) => {
    const seat = { planId, ...server.getStudentColumns("student"), row: 0, col: 0 };
    await server.insertRow(seatingSeats, seat);
    return { ...seat, studentId: server.ids.classmate, col: 1 };
  }),
  expected: buildExpectedAccess(["insert", "delete"]),
};

export const seatingRulesEntry = {
  table: seatingRules,
  keyExpression: "plan_id",
  updateColumn: "kind",
  seedRows: createPerPlanSeeder(async ({ server, planId }) => {
    const rule = { planId, ...server.getStudentColumns("student"), position: 0, kind: "front" };
    await server.insertRow(seatingRules, rule);
    return { ...rule, position: 1 };
  }),
  expected: buildExpectedAccess(["insert", "delete"]),
};
