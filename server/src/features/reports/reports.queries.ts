import type { ReportSummary } from "@waymark/contract/reports";
import { and, desc, eq, sql } from "drizzle-orm";

import { cases } from "../../db/schema/cases";
import { users } from "../../db/schema/people";
import { reports, reportShares } from "../../db/schema/reports";
import { type Actor, db } from "../../db/scope";
import { authorUsers } from "../../db/user-aliases";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";

const LATEST_REPORT_COUNT = 3;

const getSummaryColumns = ({ timeZone }: Actor) => ({
  id: reports.id,
  title: reports.title,
  date: sql<string>`(${reports.createdAt} at time zone ${timeZone})::date`,
});

const getReportColumns = (actor: Actor) => ({
  ...getSummaryColumns(actor),
  studentId: reports.studentId,
  body: reports.body,
  status: reports.status,
  authorId: reports.authorId,
  createdAt: reports.createdAt,
});

const isFinalReportOf = (studentId: string) =>
  and(eq(reports.studentId, studentId), eq(reports.status, "final"));

function listFamily(reportId: string, studentId: string) {
  return db
    .select({
      id: users.id,
      displayName: users.displayName,
      role: users.role,
      isRecipient: sql<boolean>`${reportShares.reportId} is not null`,
    })
    .from(users)
    .leftJoin(
      reportShares,
      and(eq(reportShares.reportId, reportId), eq(reportShares.recipientId, users.id)),
    )
    .where(sql`${users.id} in (select family_member_ids(${studentId}))`)
    .orderBy(users.role, users.displayName);
}

export async function getReport(actor: Actor, reportId: string) {
  const { caseStatus, ...report } = requireRow(
    await db
      .select({
        ...getReportColumns(actor),
        studentName: users.displayName,
        authorName: authorUsers.displayName,
        version: reports.version,
        // Read through `cases`, so that its policy hides the id from the family.
        caseId: cases.id,
        caseStatus: cases.status,
      })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.studentId))
      .leftJoin(authorUsers, eq(authorUsers.id, reports.authorId))
      .leftJoin(cases, eq(cases.id, reports.caseId))
      .where(eq(reports.id, reportId)),
  );
  return {
    ...report,
    canEdit: report.status === "draft" && report.authorId === actor.id && caseStatus !== "closed",
    family: report.caseId ? await listFamily(reportId, report.studentId) : [],
  };
}

/** Newest first. */
export function listCaseReports(actor: Actor, caseId: string) {
  return db
    .select({
      ...getReportColumns(actor),
      authorName: authorUsers.displayName,
      finalisedAt: reports.finalisedAt,
      countsForClosing: sql<boolean>`${reports.caseOpeningNumber} is not distinct from ${cases.openingNumber}`,
      isShared: sql<boolean>`exists (select from ${reportShares} where ${reportShares.reportId} = ${reports.id})`,
    })
    .from(reports)
    .innerJoin(cases, eq(cases.id, reports.caseId))
    .leftJoin(authorUsers, eq(authorUsers.id, reports.authorId))
    .where(eq(reports.caseId, caseId))
    .orderBy(desc(reports.createdAt));
}

export async function listReports(actor: Actor, studentId: string, cursor: string | undefined) {
  const page = buildPageClauses({ sortColumn: reports.createdAt, idColumn: reports.id, cursor });
  const rows = await db
    .select(getReportColumns(actor))
    .from(reports)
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
