import { reportEndpoints } from "@waymark/contract/reports";

import { defineRoute } from "../../http/route";
import { requireStudent } from "../students/students.queries";
import { getReport, listReports } from "./reports.queries";

export const reportRoutes = [
  defineRoute(reportEndpoints.listReports, async ({ actor, params, query }) => {
    await requireStudent(params.id);
    return listReports(actor, params.id, query.cursor);
  }),

  defineRoute(reportEndpoints.getReport, ({ actor, params }) => getReport(actor, params.id)),
];
