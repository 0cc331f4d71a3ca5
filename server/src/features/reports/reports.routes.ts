import { reportEndpoints } from "@waymark/contract/reports";

import { defineRoute } from "../../http/route";
import { requireStudent } from "../students/students.queries";
import { getReport, listReports } from "./reports.queries";
import {
  createReport,
  deleteReport,
  finaliseReport,
  setRecipients,
  updateReport,
} from "./reports.service";

export const reportRoutes = [
  defineRoute(reportEndpoints.listReports, async ({ actor, params, query }) => {
    await requireStudent(params.id);
    return listReports(actor, params.id, query.cursor);
  }),

  defineRoute(reportEndpoints.getReport, ({ actor, params }) => getReport(actor, params.id)),

  defineRoute(reportEndpoints.createReport, async ({ actor, params, body, now }) =>
    getReport(actor, await createReport(actor, params.id, body, now)),
  ),

  defineRoute(reportEndpoints.updateReport, async ({ actor, params, body }) => {
    await updateReport(actor, params.id, body);
    return getReport(actor, params.id);
  }),

  defineRoute(reportEndpoints.deleteReport, ({ actor, params }) => deleteReport(actor, params.id)),

  defineRoute(reportEndpoints.finaliseReport, async ({ actor, params, body, now }) => {
    await finaliseReport(actor, params.id, body.version, now);
    return getReport(actor, params.id);
  }),

  defineRoute(reportEndpoints.shareReport, async ({ actor, params, body, now }) => {
    await setRecipients(actor, params.id, body.recipientIds, now);
    return getReport(actor, params.id);
  }),

  defineRoute(reportEndpoints.withdrawReport, ({ actor, params, now }) =>
    setRecipients(actor, params.id, [], now),
  ),
];
