import { type Scores, TEST_KINDS } from "@waymark/contract/results";
import { RISK_WEIGHTS, type RiskInputs } from "@waymark/contract/risk";
import { sql } from "drizzle-orm";
import {
  date,
  index,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  unique,
} from "drizzle-orm/pg-core";

import { defineDecimalColumn, defineIdColumn, defineStudentColumns } from "../columns";
import { allowSelect, canSeeStudent } from "../policies";
import { referenceStudent } from "./people";

export const testKindEnum = pgEnum("test_kind", TEST_KINDS);

export const testResults = pgTable(
  "test_results",
  {
    id: defineIdColumn(),
    ...defineStudentColumns(),
    kind: testKindEnum().notNull(),
    takenAt: date().notNull(),
    scores: jsonb().$type<Scores>().notNull(),
  },
  (table) => [
    unique("test_results_sitting_unique").on(table.studentId, table.kind, table.takenAt),
    referenceStudent(table),
    allowSelect(canSeeStudent(table)),
  ],
);

// `numeric` is exact and rounds halves up. A null input makes the computed index null.
const riskIndexExpression = sql.raw(
  `round(coalesce(imported_index, 100 - (${RISK_WEIGHTS.attendance} * attendance` +
    ` + ${RISK_WEIGHTS.gradeAvg} * grade_avg + ${RISK_WEIGHTS.selAvg}` +
    ` * coalesce(imported_sel_avg, tested_sel_avg))))`,
);

export const riskSnapshots = pgTable(
  "risk_snapshots",
  {
    ...defineStudentColumns(),
    date: date().notNull(),
    attendance: defineDecimalColumn(),
    /** A percentage of the school's grade scale. */
    gradeAvg: defineDecimalColumn(),
    importedSelAvg: defineDecimalColumn(),
    /** The mean of the latest SEL result on or before `date`. Imports keep it current. */
    testedSelAvg: defineDecimalColumn(),
    importedIndex: defineDecimalColumn(),
    selAvg: defineDecimalColumn().generatedAlwaysAs(
      sql`coalesce(imported_sel_avg, tested_sel_avg)`,
    ),
    index: smallint().generatedAlwaysAs(riskIndexExpression),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.date] }),
    referenceStudent(table),
    allowSelect(canSeeStudent(table)),
  ],
);

/**
 * One row per student, derived from `risk_snapshots` by a trigger. School-wide lists scan this
 * instead of looking up each student's snapshots.
 */
export const riskSummaries = pgTable(
  "risk_summaries",
  {
    ...defineStudentColumns(),
    /** The last two snapshots, newest first. `json` is sent as stored, unlike `jsonb`. */
    recent: json().$type<(RiskInputs & { index: number | null })[]>().notNull(),
    /** Every snapshot's date, oldest first, and its index at the same position. */
    dates: date().array().notNull(),
    indexes: smallint().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId] }),
    index().on(table.schoolId),
    referenceStudent(table),
    allowSelect(canSeeStudent(table)),
  ],
);
