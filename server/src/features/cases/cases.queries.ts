import type { CaseEventKind } from "@waymark/contract/cases";
import { and, desc, eq, lt, not, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { actionItems, caseEvents, cases } from "../../db/schema/cases";
import { classes, studentProfiles, users } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";

const owners = alias(users, "owners");

function selectCaseSummaries(actor: Actor, condition: SQL) {
  return db
    .select({
      id: cases.id,
      studentId: cases.studentId,
      studentName: users.displayName,
      className: classes.name,
      ownerId: cases.ownerId,
      ownerName: owners.displayName,
      status: cases.status,
      openedAt: cases.openedAt,
      statusChangedAt: cases.statusChangedAt,
      overdueItemCount: db.$count(
        actionItems,
        and(
          eq(actionItems.caseId, cases.id),
          not(actionItems.done),
          lt(actionItems.dueDate, actor.today),
        ),
      ),
    })
    .from(cases)
    .innerJoin(users, eq(users.id, cases.studentId))
    .innerJoin(owners, eq(owners.id, cases.ownerId))
    .innerJoin(studentProfiles, eq(studentProfiles.userId, cases.studentId))
    .leftJoin(classes, eq(classes.id, studentProfiles.classId))
    .where(condition)
    .orderBy(desc(cases.statusChangedAt));
}

export function listSchoolCases(actor: Actor) {
  return selectCaseSummaries(actor, eq(cases.schoolId, actor.schoolId));
}

export function listStudentCases(actor: Actor, studentId: string) {
  return selectCaseSummaries(actor, eq(cases.studentId, studentId));
}

export async function getCaseSummary(actor: Actor, caseId: string) {
  return requireRow(await selectCaseSummaries(actor, eq(cases.id, caseId)));
}

/** The columns that tie a new record to the case. Answers 403 unless the actor may see it. */
export async function getCaseColumns(caseId: string) {
  return requireRow(
    await db
      .select({ caseId: cases.id, studentId: cases.studentId, schoolId: cases.schoolId })
      .from(cases)
      .where(eq(cases.id, caseId)),
  );
}

/** Only `update` also waits for, and blocks, writes to the case's records. */
export async function lockCase(caseId: string, strength: "update" | "no key update") {
  return requireRow(await db.select().from(cases).where(eq(cases.id, caseId)).for(strength));
}

/** Oldest first. */
export function listCaseEvents(caseId: string) {
  return db
    .select({
      id: caseEvents.id,
      kind: caseEvents.kind,
      at: caseEvents.at,
      actorName: users.displayName,
    })
    .from(caseEvents)
    .innerJoin(users, eq(users.id, caseEvents.actorId))
    .where(eq(caseEvents.caseId, caseId))
    .orderBy(caseEvents.id);
}

export async function insertCaseEvent(
  actor: Actor,
  caseId: string,
  kind: CaseEventKind,
  now: Date,
): Promise<void> {
  const caseColumns = await getCaseColumns(caseId);
  await db.insert(caseEvents).values({ ...caseColumns, actorId: actor.id, kind, at: now });
}
