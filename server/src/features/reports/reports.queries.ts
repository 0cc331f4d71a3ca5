import type { ReportSummary } from "@waymark/contract/reports";
import { and, desc, eq, sql } from "drizzle-orm";

import { reports } from "../../db/schema/reports";
import { type Actor, db } from "../../db/scope";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";

const LATEST_REPORT_COUNT = 3;

const getSummaryColumns = ({ timeZone }: Actor) => ({
  id: reports.id,
  title: reports.title,
  date: sql<string>`(${reports.createdAt} at time zone ${timeZone})::date`,
});

const selectReports = (actor: Actor) =>
  db
    .select({
      ...getSummaryColumns(actor),
      studentId: reports.studentId,
      body: reports.body,
      status: reports.status,
      authorId: reports.authorId,
      createdAt: reports.createdAt,
    })
    .from(reports);

const isFinalReportOf = (studentId: string) =>
  and(eq(reports.studentId, studentId), eq(reports.status, "final"));

export async function getReport(actor: Actor, reportId: string) {
  return requireRow(await selectReports(actor).where(eq(reports.id, reportId)));
}

export async function listReports(actor: Actor, studentId: string, cursor: string | undefined) {
  const page = buildPageClauses({ sortColumn: reports.createdAt, idColumn: reports.id, cursor });
  const rows = await selectReports(actor)
    .where(and(isFinalReportOf(studentId), page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (report) => report.createdAt);
}

export function listLatestReports(actor: Actor, studentId: string): Promise<ReportSummary[]> {
  return db
    .select(getSummaryColumns(actor))
    .from(reports)
    .where(isFinalReportOf(studentId))
    .orderBy(desc(reports.createdAt))
    .limit(LATEST_REPORT_COUNT);
}
