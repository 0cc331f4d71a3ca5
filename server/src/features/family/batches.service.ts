import { randomUUID } from "node:crypto";

import type { BatchKind } from "@waymark/contract/batches";
import { and, eq } from "drizzle-orm";

import { batches } from "../../db/schema/batches";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";
import { assertClassNotEmpty, listEnrolledStudents } from "../enrolments/enrolments.queries";
import type { SendTarget } from "./sent-records.service";

interface NewBatch {
  id: string | undefined;
  classId: string;
  kind: BatchKind;
}

/** Stores the batch unless a repeated request already has, and returns a target per student. */
export async function createBatch(
  actor: Actor,
  { id: batchId = randomUUID(), classId, kind }: NewBatch,
  createdAt: Date,
): Promise<{ id: string; targets: SendTarget[] }> {
  await db
    .insert(batches)
    .values({ id: batchId, classId, kind, createdAt, schoolId: actor.schoolId, authorId: actor.id })
    .onConflictDoNothing();
  // Refuses a `batchId` that a different send already uses.
  requireRow(
    await db
      .select({ id: batches.id })
      .from(batches)
      .where(and(eq(batches.id, batchId), eq(batches.classId, classId), eq(batches.kind, kind))),
  );

  const students = await listEnrolledStudents(classId);
  assertClassNotEmpty(students);
  return { id: batchId, targets: students.map((student) => ({ studentId: student.id, batchId })) };
}
