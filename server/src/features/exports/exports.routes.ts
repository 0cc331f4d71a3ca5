import { exportEndpoints } from "@waymark/contract/exports";

import { defineUnscopedRoute } from "../../http/route";
import { listMeetingsBetween } from "../meetings/meetings.queries";
import { getFinalReport } from "../reports/reports.service";
import { renderMeetingLog } from "./meeting-log";
import { renderReportPdf } from "./report-pdf";

export const exportRoutes = [
  defineUnscopedRoute(
    exportEndpoints.exportMeetingLog,
    async ({ actor, query, locale, runInScope }) => {
      const meetings = await runInScope(() => listMeetingsBetween(actor, query.from, query.to));
      return renderMeetingLog(meetings, { ...query, locale, timeZone: actor.timeZone });
    },
  ),

  defineUnscopedRoute(exportEndpoints.exportReport, async ({ params, locale, runInScope }) => {
    const report = await runInScope((actor) => getFinalReport(actor, params.id));
    return renderReportPdf(report, locale);
  }),
];
