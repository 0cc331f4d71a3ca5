import type { ImportResult, TableSummary } from "../intake/run-import";
import { MIN_SIGN_IN_AGE, type UnderageStudent } from "../intake/tables/underage";

function formatTable({
  kind,
  created,
  changed,
  unchanged,
  leaving,
  skipped,
}: TableSummary): string {
  const skippedText = skipped > 0 ? `, ${skipped} skipped (deleted people)` : "";
  return `${kind}: ${created} new, ${changed} changed, ${unchanged} unchanged, ${leaving} leaving${skippedText}`;
}

function formatStudents(heading: string, students: UnderageStudent[]): string[] {
  if (students.length === 0) return [];
  const idsBySchool = new Map<string, string[]>(students.map(({ schoolId }) => [schoolId, []]));
  for (const { schoolId, personId } of students) idsBySchool.get(schoolId)?.push(personId);
  return [
    `${heading}, who cannot sign in: ${students.length}. Their records are kept for parents and staff.`,
    ...[...idsBySchool].map(([schoolId, ids]) => `  school ${schoolId}: ${ids.join(", ")}`),
  ];
}

/** The same text for a dry run and a real one. */
export function formatImportSummary({
  tables,
  issuedCodeCount,
  underageStudents,
}: ImportResult): string {
  return [
    ...tables.map(formatTable),
    ...(issuedCodeCount > 0 ? [`privacy codes: ${issuedCodeCount} new`] : []),
    ...formatStudents(
      `Underage students (not ${MIN_SIGN_IN_AGE} this year)`,
      underageStudents.filter(({ birthYear }) => birthYear !== null),
    ),
    ...formatStudents(
      "Students with no birth_year",
      underageStudents.filter(({ birthYear }) => birthYear === null),
    ),
  ].join("\n");
}
