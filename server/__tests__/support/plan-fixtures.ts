import { planReviews, supportPlans } from "../../src/db/schema/plans";

export function buildPlanRow(server, authorKey, studentKey, values = {}) {
  return {
    ...server.getStudentColumns(studentKey),
    authorId: server.ids[authorKey],
    goals: "Attend every first lesson.",
    interventions: [{ text: "Morning check-in", source: "manual" }],
    startedOn: "2026-12-01",
    reviewDate: "2027-01-20",
    ...values,
  };
}

export function insertPlan(server, authorKey, studentKey, values = {}) {
  return server.insertRow(supportPlans, buildPlanRow(server, authorKey, studentKey, values));
}

export function buildReviewRow({ id, studentId, schoolId }) {
  return {
    planId: id,
    studentId,
    schoolId,
    planVersion: 1,
    reviewedOn: "2026-12-20",
    outcome: "improving",
    note: "",
    nextReviewDate: "2027-01-20",
  };
}

export function insertReview(server, plan) {
  return server.insertRow(planReviews, buildReviewRow(plan));
}
