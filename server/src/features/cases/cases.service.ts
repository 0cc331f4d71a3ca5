import { listClosingBlockers } from "@waymark/contract/case-closing";
import type { CaseEventKind, CaseStatus } from "@waymark/contract/cases";
import type { LocalisedText } from "@waymark/contract/locale";
import { and, eq, ne } from "drizzle-orm";

import { cases } from "../../db/schema/cases";
import { type Actor, db } from "../../db/scope";
import { defineError, HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { listCaseActionItems } from "../action-items/action-items.queries";
import { listCaseReports } from "../reports/reports.queries";
import { rethrowCaseViolation } from "./cases.errors";
import { insertCaseEvent, lockCase } from "./cases.queries";

// Each operation is idempotent: repeating it changes nothing and adds no event.

async function updateCase(caseId: string, changes: Partial<typeof cases.$inferInsert>) {
  await db.update(cases).set(changes).where(eq(cases.id, caseId)).catch(rethrowCaseViolation);
}

/** Returns the id of the student's case that is not closed, opening one if there is none. */
export async function openCase(
  actor: Actor,
  { id, studentId }: { id?: string; studentId: string },
  now: Date,
): Promise<string> {
  const [inserted] = await db
    .insert(cases)
    .values({
      id,
      studentId,
      schoolId: actor.schoolId,
      ownerId: actor.id,
      openedAt: now,
      statusChangedAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: cases.id });
  if (inserted) {
    await insertCaseEvent(actor, inserted.id, "opened", now);
    return inserted.id;
  }
  const activeCases = await db
    .select({ id: cases.id })
    .from(cases)
    .where(and(eq(cases.studentId, studentId), ne(cases.status, "closed")));
  return requireRow(activeCases).id;
}

export async function changeCaseStatus(
  actor: Actor,
  caseId: string,
  status: Exclude<CaseStatus, "closed">,
  now: Date,
): Promise<void> {
  const stored = await lockCase(caseId, "no key update");
  if (stored.status === status) return;
  if (stored.status === "closed") {
    await updateCase(caseId, { status, statusChangedAt: now, ownerId: actor.id });
    await insertCaseEvent(actor, caseId, "reopened", now);
    return;
  }
  const eventKind: CaseEventKind = status === "open" ? "monitoring_stopped" : "monitoring_started";
  await updateCase(caseId, { status, statusChangedAt: now });
  await insertCaseEvent(actor, caseId, eventKind, now);
}

function buildClosingError(blockers: LocalisedText[]): HttpError {
  return new HttpError(
    defineError(422, "case_not_closable", {
      en: blockers.map((blocker) => blocker.en).join(" "),
      tr: blockers.map((blocker) => blocker.tr).join(" "),
    }),
  );
}

export async function closeCase(actor: Actor, caseId: string, now: Date): Promise<void> {
  const { status } = await lockCase(caseId, "update");
  if (status === "closed") return;
  const [actionItems, reports] = await Promise.all([
    listCaseActionItems(caseId),
    listCaseReports(actor, caseId),
  ]);
  const blockers = listClosingBlockers({ status, actionItems, reports });
  if (blockers.length > 0) throw buildClosingError(blockers);
  await updateCase(caseId, { status: "closed", statusChangedAt: now });
  await insertCaseEvent(actor, caseId, "closed", now);
}

/** A trigger transfers the unfinished action items and the draft reports. */
export async function takeOverCase(actor: Actor, caseId: string, now: Date): Promise<void> {
  const { ownerId } = await lockCase(caseId, "no key update");
  if (ownerId === actor.id) return;
  await updateCase(caseId, { ownerId: actor.id });
  await insertCaseEvent(actor, caseId, "taken_over", now);
}
