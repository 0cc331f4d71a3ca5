import { studentEndpoints } from "@waymark/contract/students";

import { buildSinglePage } from "../../http/pagination";
import { defineReadRoute, defineRoute } from "../../http/route";
import { listLatestReports } from "../reports/reports.queries";
import { listResults } from "./results.queries";
import { listRiskHistory } from "./risk.queries";
import { listStudents, requireStudent } from "./students.queries";

export const studentRoutes = [
  defineRoute(studentEndpoints.listStudents, async ({ actor }) =>
    buildSinglePage(await listStudents(actor)),
  ),

  defineReadRoute(studentEndpoints.listRisk, async ({ params }) => {
    const snapshots = await listRiskHistory(params.id);
    // A visible snapshot proves access. No rows means either no history or no access.
    if (snapshots.length === 0) await requireStudent(params.id);
    return buildSinglePage(snapshots);
  }),

  defineRoute(studentEndpoints.listResults, async ({ params, actor }) => {
    const [results, latestReports] = await Promise.all([
      listResults(params.id),
      listLatestReports(actor, params.id),
      requireStudent(params.id),
    ]);
    return { ...buildSinglePage(results), latestReports };
  }),
];
