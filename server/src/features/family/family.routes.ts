import { familyEndpoints } from "@waymark/contract/family";
import type { Student } from "@waymark/contract/students";

import type { Actor } from "../../db/scope";
import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { listLatestAlerts } from "../alerts/alerts.queries";
import { listLatestReports } from "../reports/reports.queries";
import { listRiskHistory } from "../students/risk.queries";
import { listStudents, requireStudent } from "../students/students.queries";
import { findUnansweredSurvey } from "../surveys/surveys.queries";
import { listLinkedParents } from "./parents.queries";

async function summariseChild(actor: Actor, child: Student) {
  const [risk, latestReports, latestAlerts, unansweredSurvey] = await Promise.all([
    listRiskHistory(child.id),
    listLatestReports(actor, child.id),
    listLatestAlerts(child.id),
    findUnansweredSurvey(child.id, actor.today),
  ]);
  return { ...child, recentRisk: risk.slice(-2), latestReports, latestAlerts, unansweredSurvey };
}

export const familyRoutes = [
  defineRoute(familyEndpoints.listChildren, async ({ actor }) => {
    const children = await listStudents(actor);
    return buildSinglePage(
      await Promise.all(children.map((child) => summariseChild(actor, child))),
    );
  }),

  defineRoute(familyEndpoints.listLinkedParents, async ({ params }) => {
    const [parents] = await Promise.all([
      listLinkedParents([params.id]),
      requireStudent(params.id),
    ]);
    return buildSinglePage(parents);
  }),
];
