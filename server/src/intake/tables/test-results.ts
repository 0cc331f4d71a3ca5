import type { Scores, TestKind } from "@waymark/contract/results";

import type { SourceRow } from "../read/table";
import { parseDate, parseScore, parseShortText } from "../validate/cells";
import { CellError, readOptional, readRequired } from "../validate/row";
import { buildSelMeanJoin } from "./sel-average";
import { defineTable, type TableDefinition } from "./table-definition";

const NON_TRAIT_COLUMNS = ["student_id", "privacy_code", "taken_at"];

function readScores(row: SourceRow): Scores {
  const scores = Object.keys(row.cells)
    .filter((column) => !NON_TRAIT_COLUMNS.includes(column))
    .flatMap((trait) => {
      const score = readOptional(row, trait, parseScore);
      return score === null ? [] : [[parseShortText(trait), score] as const];
    });
  if (scores.length === 0) throw new CellError("the row has no score");
  return Object.fromEntries(scores);
}

function defineTestTable(kind: TestKind): TableDefinition {
  return defineTable({
    stagedColumns: {
      student_id: "uuid",
      school_id: "uuid",
      kind: "test_kind",
      taken_at: "date",
      scores: "jsonb",
    },
    validateRow(row, { roster }) {
      const student = roster.readStudent(row);
      return {
        student_id: student.id,
        school_id: student.schoolId,
        kind,
        taken_at: readRequired(row, "taken_at", parseDate),
        scores: JSON.stringify(readScores(row)),
      };
    },
    merge: {
      target: "test_results",
      keyColumns: ["student_id", "kind", "taken_at"],
      valueColumns: ["school_id", "scores"],
      updateExpressions: { scores: "stored.scores || staged.scores" },
    },
  });
}

export const personalityTable = defineTestTable("personality");
export const interestsTable = defineTestTable("interests");

export const selTable: TableDefinition = {
  ...defineTestTable("sel"),
  updateDependants: ({ client }) =>
    client.query(`
      update risk_snapshots as stored set tested_sel_avg = sel.mean
      from risk_snapshots as snapshot ${buildSelMeanJoin("snapshot")}
      where (stored.student_id, stored.date) = (snapshot.student_id, snapshot.date)
        and sel.mean is not null and stored.tested_sel_avg is distinct from sel.mean`),
};
