import type { NewReport, ReportEdit } from "@waymark/contract/reports";
import { and, eq, notInArray } from "drizzle-orm";

import { reports, reportShares } from "../../db/schema/reports";
import { type Actor, db } from "../../db/scope";
import { ACCESS_DENIED, defineError, HttpError } from "../../http/errors";
import { deleteRecord, insertVersioned, updateVersioned } from "../../http/records";
import { rethrowCaseViolation } from "../cases/cases.errors";
import { getCaseColumns, insertCaseEvent, lockCase } from "../cases/cases.queries";
import { getReport } from "./reports.queries";

const REPORT_LOCKED = defineError(422, "report_locked", {
  en: "A final report is locked.",
  tr: "Kesinleşmiş rapor değiştirilemez.",
});

const REPORT_NOT_FINAL = defineError(422, "report_not_final", {
  en: "Finalise the report before sharing it.",
  tr: "Paylaşmadan önce raporu kesinleştirin.",
});

/** The database refuses these writes too, but as a bare 403. This check gives the reason. */
async function requireDraft(actor: Actor, reportId: string): Promise<void> {
  const { status } = await getReport(actor, reportId);
  if (status === "final") throw new HttpError(REPORT_LOCKED);
}

export async function getFinalReport(actor: Actor, reportId: string) {
  const report = await getReport(actor, reportId);
  if (report.status !== "final") throw new HttpError(REPORT_NOT_FINAL);
  return report;
}

/** Returns the draft's id. */
export async function createReport(
  actor: Actor,
  caseId: string,
  { id, ...fields }: NewReport,
  now: Date,
): Promise<string> {
  const caseColumns = await getCaseColumns(caseId);
  return insertVersioned(
    reports,
    { ...fields, ...caseColumns, id, authorId: actor.id, status: "draft", createdAt: now },
    { set: fields, setWhere: eq(reports.caseId, caseId) },
  ).catch(rethrowCaseViolation);
}

export async function updateReport(
  actor: Actor,
  reportId: string,
  edit: ReportEdit,
): Promise<void> {
  await requireDraft(actor, reportId);
  await updateVersioned(reports, reportId, edit).catch(rethrowCaseViolation);
}

export async function deleteReport(actor: Actor, reportId: string): Promise<void> {
  await requireDraft(actor, reportId);
  await deleteRecord(reports, reportId).catch(rethrowCaseViolation);
}

export async function finaliseReport(
  actor: Actor,
  reportId: string,
  version: number | undefined,
  now: Date,
): Promise<void> {
  // Waits for a concurrent request, so that the second of two sees the final status.
  await db.select({ id: reports.id }).from(reports).where(eq(reports.id, reportId)).for("update");
  const { status } = await getReport(actor, reportId);
  if (status === "final") return;
  await updateVersioned(reports, reportId, { status: "final", finalisedAt: now, version }).catch(
    rethrowCaseViolation,
  );
}

/** Shares the report with `recipientIds`, and withdraws it from everyone else. */
export async function setRecipients(
  actor: Actor,
  reportId: string,
  recipientIds: string[],
  now: Date,
): Promise<void> {
  const { caseId, studentId } = await getFinalReport(actor, reportId);
  if (!caseId) throw new HttpError(ACCESS_DENIED);
  // Two concurrent changes of the recipients would otherwise merge their lists.
  await lockCase(caseId, "no key update");

  const withdrawn = await db
    .delete(reportShares)
    .where(
      and(eq(reportShares.reportId, reportId), notInArray(reportShares.recipientId, recipientIds)),
    );
  if (withdrawn.rowCount) await insertCaseEvent(actor, caseId, "report_withdrawn", now);
  if (recipientIds.length === 0) return;

  const share = { reportId, studentId, schoolId: actor.schoolId, sharedAt: now };
  const shared = await db
    .insert(reportShares)
    .values(recipientIds.map((recipientId) => ({ ...share, recipientId })))
    .onConflictDoNothing();
  if (shared.rowCount) await insertCaseEvent(actor, caseId, "report_shared", now);
}
