import {
  INTEREST_AREAS,
  PERSONALITY_TRAITS,
  type Scores,
  SEL_COMPETENCIES,
  type TestKind,
} from "@waymark/contract/results";

import type { SourceRow } from "../read/table";
import { parseScore, parseShortText } from "../validate/cells";
import { STUDENT_COLUMNS } from "../validate/columns";
import { parseDate } from "../validate/dates";
import { readStudent } from "../validate/references";
import { CellError, readOptional, readRequired } from "../validate/row";
import { findFractionProblems } from "../validate/scale";
import { buildSelPeriodMatch, SEL_PERIODS } from "./sel-average";
import { defineTable, type TableDefinition } from "./table-definition";

const NON_TRAIT_COLUMNS = [...STUDENT_COLUMNS, "taken_at"];

function readScores(row: SourceRow, ignoredColumns: Set<string>): Scores {
  const scores = Object.keys(row.cells)
    .filter((column) => !NON_TRAIT_COLUMNS.includes(column) && !ignoredColumns.has(column))
    .flatMap((trait) => {
      const score = readOptional(row, trait, parseScore);
      return score === null ? [] : [[parseShortText(trait), score] as const];
    });
  if (scores.length === 0) throw new CellError("the row has no score");
  return Object.fromEntries(scores);
}

function defineTestTable(kind: TestKind, knownTraits: readonly string[]): TableDefinition {
  return defineTable({
    columns: {
      anyOf: STUDENT_COLUMNS,
      required: ["taken_at"],
      optional: knownTraits,
      importsOtherNumbers: true,
    },
    dateColumn: "taken_at",
    stagedColumns: {
      student_id: "uuid",
      school_id: "uuid",
      kind: "test_kind",
      taken_at: "date",
      scores: "jsonb",
      highest_score: "numeric",
    },
    validateRow(row, { roster, dateOrder, ignoredColumns }) {
      const student = readStudent(row, roster);
      const takenAt = readRequired(row, "taken_at", (text) => parseDate(text, dateOrder));
      const scores = readScores(row, ignoredColumns);
      return {
        student_id: student.id,
        school_id: student.schoolId,
        kind,
        taken_at: takenAt,
        scores: JSON.stringify(scores),
        highest_score: Math.max(...Object.values(scores)),
      };
    },
    findProblems: (client) => findFractionProblems(client, "highest_score"),
    merge: {
      target: "test_results",
      keyColumns: ["student_id", "kind", "taken_at"],
      valueColumns: ["school_id", "scores"],
      updateExpressions: { scores: "stored.scores || staged.scores" },
    },
  });
}

export const personalityTable = defineTestTable("personality", PERSONALITY_TRAITS);
export const interestsTable = defineTestTable("interests", INTEREST_AREAS);

export const selTable: TableDefinition = {
  ...defineTestTable("sel", SEL_COMPETENCIES),
  updateDependants: ({ client }) =>
    client.query(`
      update risk_snapshots as stored set tested_sel_avg = sel.mean
      from ${SEL_PERIODS}
      where ${buildSelPeriodMatch("stored")} and stored.tested_sel_avg is distinct from sel.mean`),
};
