import { planReviews, supportPlans } from "../../../src/db/schema/plans";
import {
  buildPlanRow,
  buildReviewRow,
  insertPlan,
  insertReview,
} from "../../support/plan-fixtures";
import { allowCommands } from "../allow-commands";

/** Each label's author and student. */
const PLANS = {
  byTeacher: ["teacher", "student"],
  byCounsellor: ["counsellor", "otherStudent"],
  byFormerTeacher: ["teacher", "otherStudent"],
  atOtherSchool: ["otherSchoolCounsellor", "otherSchoolStudent"],
};
const RIVERSIDE_PLANS = ["byTeacher", "byCounsellor", "byFormerTeacher"];

function buildExpectedAccess(authorCommands) {
  return {
    teacher: { select: ["byTeacher"], ...allowCommands(authorCommands, "byTeacher") },
    secondTeacher: { select: ["byTeacher"] },
    otherTeacher: { select: ["byCounsellor", "byFormerTeacher"] },
    counsellor: { select: RIVERSIDE_PLANS, ...allowCommands(authorCommands, "byCounsellor") },
    secondCounsellor: { select: RIVERSIDE_PLANS },
    otherSchoolCounsellor: {
      select: ["atOtherSchool"],
      ...allowCommands(authorCommands, "atOtherSchool"),
    },
  };
}

export const supportPlansEntry = {
  table: supportPlans,
  updateColumn: "goals",
  seedRows: async (server) => {
    const keys = {};
    const newRows = {};
    for (const [label, [author, student]] of Object.entries(PLANS)) {
      keys[label] = (await insertPlan(server, author, student)).id;
      newRows[label] = buildPlanRow(server, author, student);
    }
    return { keys, newRows };
  },
  expected: buildExpectedAccess(["insert", "update", "delete"]),
};

export const planReviewsEntry = {
  table: planReviews,
  updateColumn: "note",
  seedRows: async (server) => {
    const keys = {};
    const newRows = {};
    for (const [label, [author, student]] of Object.entries(PLANS)) {
      const plan = await insertPlan(server, author, student);
      keys[label] = (await insertReview(server, plan)).id;
      newRows[label] = buildReviewRow(plan);
    }
    return { keys, newRows };
  },
  expected: buildExpectedAccess(["insert", "update"]),
};
