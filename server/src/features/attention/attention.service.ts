import type { AttentionFilter, AttentionItem } from "@waymark/contract/attention";
import type { Locale } from "@waymark/contract/locale";
import { and, eq } from "drizzle-orm";

import { schools, studentProfiles } from "../../db/schema/people";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";
import { isEnrolledIn, listClasses } from "../classes/classes.queries";
import { listStudentsWithRisk } from "../students/risk.queries";
import { computePriority, findReasons } from "./attention.rules";
import { loadGuidanceStatuses } from "./guidance-status.queries";
import { describeReason } from "./reason-text";

async function getGradeScale({ schoolId }: Actor): Promise<number> {
  const rows = await db
    .select({ gradeScale: schools.gradeScale })
    .from(schools)
    .where(eq(schools.id, schoolId));
  return requireRow(rows).gradeScale;
}

const matchFilter = ({ gradeLevel, classId }: AttentionFilter) =>
  and(
    gradeLevel ? eq(studentProfiles.gradeLevel, gradeLevel) : undefined,
    classId ? isEnrolledIn(classId) : undefined,
  );

/** The actor's students who need attention, most urgent first. */
export async function listAttention(
  { actor, locale, now }: { actor: Actor; locale: Locale; now: Date },
  filter: AttentionFilter = {},
) {
  const [students, gradeScale, getGuidanceStatus] = await Promise.all([
    listStudentsWithRisk(actor, matchFilter(filter)),
    getGradeScale(actor),
    actor.role === "counsellor" ? loadGuidanceStatuses(actor, now) : null,
  ]);

  const rankedItems = students
    .flatMap((student) => {
      const reasons = findReasons(student);
      if (reasons.length === 0) return [];
      const guidance = getGuidanceStatus?.(student.id) ?? null;
      return { student, reasons, guidance, priority: computePriority(reasons, guidance) };
    })
    .sort(
      (first, second) =>
        second.priority - first.priority ||
        (second.student.index ?? 0) - (first.student.index ?? 0) ||
        first.student.id.localeCompare(second.student.id),
    )
    .map(({ student, reasons, guidance }): AttentionItem => ({
      studentId: student.id,
      displayName: student.displayName,
      className: student.className,
      index: student.index,
      band: student.band,
      reasons: reasons.map((reason) => describeReason(reason, locale, gradeScale)),
      guidance,
    }));

  return {
    items: rankedItems.filter((item) => !item.guidance?.setAside),
    setAsideItems: rankedItems.filter((item) => item.guidance?.setAside),
  };
}

export async function listFilterOptions(actor: Actor) {
  const [grades, classes] = await Promise.all([
    db
      .selectDistinct({ gradeLevel: studentProfiles.gradeLevel })
      .from(studentProfiles)
      .where(eq(studentProfiles.schoolId, actor.schoolId))
      .orderBy(studentProfiles.gradeLevel),
    listClasses(actor),
  ]);
  return {
    gradeLevels: grades.flatMap(({ gradeLevel }) => gradeLevel ?? []),
    classes: classes.filter((entry) => entry.studentCount).map(({ id, name }) => ({ id, name })),
  };
}
