import { createNumberParser, parseDate, parseScore } from "../validate/cells";
import { readOptional, readRequired } from "../validate/row";
import { buildSelMeanJoin } from "./sel-average";
import { defineTable } from "./table-definition";

export const academicsTable = defineTable({
  stagedColumns: {
    student_id: "uuid",
    school_id: "uuid",
    date: "date",
    attendance: "numeric",
    grade_on_scale: "numeric",
    imported_sel_avg: "numeric",
    imported_index: "numeric",
  },
  validateRow(row, { roster }) {
    const student = roster.readStudent(row);
    const parseGrade = createNumberParser(0, roster.getSchoolOf(student).gradeScale);
    return {
      student_id: student.id,
      school_id: student.schoolId,
      date: readRequired(row, "date", parseDate),
      attendance: readOptional(row, "attendance", parseScore),
      grade_on_scale: readOptional(row, "grade_avg", parseGrade),
      imported_sel_avg: readOptional(row, "sel_avg", parseScore),
      imported_index: readOptional(row, "risk_index", parseScore),
    };
  },
  merge: {
    target: "risk_snapshots",
    // The percentage is computed here because `numeric` arithmetic is exact.
    source: `(
      select staged.*, trim_scale(grade_on_scale * 100 / schools.grade_scale) as grade_avg,
        sel.mean as tested_sel_avg
      from staged join schools on schools.id = staged.school_id ${buildSelMeanJoin("staged")})`,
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
