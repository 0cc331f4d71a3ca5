import type { ClientBase } from "pg";

import type { TableProblem } from "../problems";
import type { SourceRow } from "../read/table";
import { createNumberParser, hasPercentSign, parseScore } from "../validate/cells";
import { STUDENT_COLUMNS } from "../validate/columns";
import { parseDate } from "../validate/dates";
import { readStudent } from "../validate/references";
import { CellError, readOptional, readRequired } from "../validate/row";
import { findFractionProblems, listSchoolsAtOrUnder } from "../validate/scale";
import { buildSelPeriodMatch, SEL_PERIODS } from "./sel-average";
import { defineTable } from "./table-definition";

/** The largest scale under 100 that schools commonly use. */
const LOW_GRADE_SCALE = 20;

const parseNonNegative = createNumberParser(0, Infinity);

/** A grade is on the school's scale, unless it has a percent sign. */
function readGrade(row: SourceRow, schoolScale: number) {
  return readOptional(row, "grade_avg", (text) => {
    if (hasPercentSign(text)) return { value: parseScore(text), scale: 100 };
    const value = parseNonNegative(text);
    if (value <= schoolScale) return { value, scale: schoolScale };
    throw new CellError(`${text} is outside 0–${schoolScale}, the school's grade_scale`);
  });
}

async function findScaleProblems(client: ClientBase): Promise<TableProblem[]> {
  const gradeOutOfHundred = "case when grade_scale = 100 then grade end";
  const schoolIds = await listSchoolsAtOrUnder(client, gradeOutOfHundred, LOW_GRADE_SCALE);
  return [
    ...schoolIds.map((schoolId) => ({
      column: "grade_avg",
      cause:
        `every grade at school "${schoolId}" is ${LOW_GRADE_SCALE} or under, on a scale of 100. ` +
        "Set the school's grade_scale in schools.csv to its highest possible grade",
    })),
    ...(await findFractionProblems(client, "attendance", "attendance")),
    ...(await findFractionProblems(client, "imported_sel_avg", "sel_avg")),
    ...(await findFractionProblems(client, "imported_index", "risk_index")),
  ];
}

export const academicsTable = defineTable({
  columns: {
    anyOf: STUDENT_COLUMNS,
    required: ["date"],
    optional: ["attendance", "grade_avg", "sel_avg", "risk_index"],
  },
  dateColumn: "date",
  stagedColumns: {
    student_id: "uuid",
    school_id: "uuid",
    date: "date",
    attendance: "numeric",
    grade: "numeric",
    grade_scale: "numeric",
    imported_sel_avg: "numeric",
    imported_index: "numeric",
  },
  validateRow(row, { roster, dateOrder }) {
    const student = readStudent(row, roster);
    const date = readRequired(row, "date", (text) => parseDate(text, dateOrder));
    const attendance = readOptional(row, "attendance", parseScore);
    const grade = readGrade(row, roster.getSchoolOf(student).gradeScale);
    return {
      student_id: student.id,
      school_id: student.schoolId,
      date,
      attendance,
      grade: grade?.value ?? null,
      grade_scale: grade?.scale ?? null,
      imported_sel_avg: readOptional(row, "sel_avg", parseScore),
      imported_index: readOptional(row, "risk_index", parseScore),
    };
  },
  findProblems: findScaleProblems,
  merge: {
    target: "risk_snapshots",
    // The percentage is computed here because `numeric` arithmetic is exact.
    source: `(
      select staged.*, trim_scale(grade * 100 / grade_scale) as grade_avg, sel.mean as tested_sel_avg
      from staged left join ${SEL_PERIODS} on ${buildSelPeriodMatch("staged")})`,
    keyColumns: ["student_id", "date"],
    valueColumns: [
      "school_id",
      "attendance",
      "grade_avg",
      "imported_sel_avg",
      "tested_sel_avg",
      "imported_index",
    ],
  },
});
