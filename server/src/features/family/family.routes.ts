import { familyEndpoints } from "@waymark/contract/family";
import type { Student } from "@waymark/contract/students";

import type { Actor } from "../../db/scope";
import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { listLatestReports } from "../reports/reports.queries";
import { listRiskHistory } from "../students/risk.queries";
import { listStudents } from "../students/students.queries";

async function summariseChild(actor: Actor, child: Student) {
  const [risk, latestReports] = await Promise.all([
    listRiskHistory(child.id),
    listLatestReports(actor, child.id),
  ]);
  return { ...child, recentRisk: risk.slice(-2), latestReports };
}

export const familyRoutes = [
  defineRoute(familyEndpoints.listChildren, async ({ actor }) => {
    const children = await listStudents(actor);
    return buildSinglePage(
      await Promise.all(children.map((child) => summariseChild(actor, child))),
    );
  }),
];
