import type { ClientBase } from "pg";

import type { LeaverRule } from "../apply/leavers";
import type { MergeRule } from "../apply/merge";
import type { Problem, ProblemList, TableProblem } from "../problems";
import type { SourceRow } from "../read/table";
import type { ColumnRules } from "../validate/columns";
import type { DateOrder } from "../validate/dates";
import type { Roster } from "../validate/roster";
import type { UnderageStudent } from "./underage";

export interface IssuedCode {
  personId: string;
  schoolId: string;
  role: string;
  displayName: string;
  privacyCode: string;
}

export interface ImportProgress {
  fileName: string;
  phase: "reading" | "checking" | "saving";
  checkedRowCount: number;
  /** Grows while the file is being read. */
  rowCount: number;
}

export interface ImportContext {
  /** Holds the import's transaction. */
  client: ClientBase;
  roster: Roster;
  now: Date;
  isPartial: boolean;
  allowLeavers: boolean;
  reportProgress: (progress: ImportProgress) => void;
  problems: ProblemList;
  warnings: Problem[];
  issuedCodes: IssuedCode[];
  underageStudents: UnderageStudent[];
}

export interface RowContext extends ImportContext {
  /** What the values in the table's `dateColumn` prove. */
  dateOrder: DateOrder | undefined;
  /** The unknown columns that `importsOtherNumbers` leaves out. */
  ignoredColumns: Set<string>;
}

export type StagedValue = string | number | boolean | null;

/** How one kind of table is validated into the temporary table `staged`, then applied from it. */
export interface TableDefinition<Column extends string = string> {
  columns: ColumnRules;
  /** The input column whose values later tables refer to. */
  idColumn?: string;
  dateColumn?: string;
  /** The SQL type of each column of `staged`. */
  stagedColumns: Record<Column, string>;
  validateRow: (row: SourceRow, context: RowContext) => Record<NoInfer<Column>, StagedValue>;
  /** Checks `staged` as a whole. */
  findProblems?: (client: ClientBase) => Promise<TableProblem[]>;
  leavers?: LeaverRule;
  /** Runs while the target still holds its old values. */
  prepareMerge?: (context: ImportContext) => Promise<unknown>;
  merge: MergeRule;
  /** Updates what depends on this table, after the merge. */
  updateDependants?: (context: ImportContext) => Promise<unknown>;
}

export function defineTable<Column extends string>(
  definition: TableDefinition<Column>,
): TableDefinition {
  return definition;
}
