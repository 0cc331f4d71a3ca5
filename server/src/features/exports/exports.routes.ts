import { exportEndpoints } from "@waymark/contract/exports";
import { privacyEndpoints } from "@waymark/contract/privacy";

import { createRateLimiter, type RateCounterFactory } from "../../http/rate-limit";
import { defineUnscopedRoute, type Route } from "../../http/route";
import { listMeetingsBetween } from "../meetings/meetings.queries";
import { getFinalReport } from "../reports/reports.service";
import { renderMeetingLog } from "./meeting-log";
import { exportOwnData } from "./own-data";
import { renderReportPdf } from "./report-pdf";

const RATE_WINDOW_SECONDS = 60;

/** Per user, over every kind of export. Rendering a file blocks the event loop. */
const MAX_EXPORTS_PER_WINDOW = 20;

export function createExportRoutes(createRateCounter: RateCounterFactory): Route[] {
  const enforceRateLimit = createRateLimiter(
    createRateCounter("export", RATE_WINDOW_SECONDS),
    MAX_EXPORTS_PER_WINDOW,
  );

  return [
    defineUnscopedRoute(
      exportEndpoints.exportMeetingLog,
      async ({ actor, query, locale, runInScope }) => {
        await enforceRateLimit(actor.id);
        const meetings = await runInScope(() => listMeetingsBetween(actor, query.from, query.to));
        return renderMeetingLog(meetings, { ...query, locale, timeZone: actor.timeZone });
      },
    ),

    defineUnscopedRoute(
      exportEndpoints.exportReport,
      async ({ actor, params, locale, runInScope }) => {
        await enforceRateLimit(actor.id);
        const report = await runInScope(() => getFinalReport(actor, params.id));
        return renderReportPdf(report, locale);
      },
    ),

    defineUnscopedRoute(privacyEndpoints.exportData, async ({ actor, now, runInScope }) => {
      await enforceRateLimit(actor.id);
      return runInScope(() => exportOwnData(actor, now));
    }),
  ];
}
