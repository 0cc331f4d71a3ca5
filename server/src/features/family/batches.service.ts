import { randomUUID } from "node:crypto";

import type { BatchKind } from "@waymark/contract/batches";
import { and, eq } from "drizzle-orm";

import { batches } from "../../db/schema/batches";
import { type Actor, db } from "../../db/scope";
import { defineError, HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { listClassStudents } from "./batches.queries";
import type { SendTarget } from "./sent-records.service";

const CLASS_EMPTY = defineError(422, "class_empty", {
  en: "This class has no students.",
  tr: "Bu sınıfta öğrenci yok.",
});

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

  const students = await listClassStudents(classId);
  if (students.length === 0) throw new HttpError(CLASS_EMPTY);
  return { id: batchId, targets: students.map((student) => ({ studentId: student.id, batchId })) };
}
