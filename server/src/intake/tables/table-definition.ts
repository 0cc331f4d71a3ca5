import type { ClientBase } from "pg";

import type { LeaverRule } from "../apply/leavers";
import type { MergeRule } from "../apply/merge";
import type { SourceRow } from "../read/table";
import type { Roster } from "../validate/roster";
import type { UnderageStudent } from "./underage";

export interface IssuedCode {
  personId: string;
  schoolId: string;
  role: string;
  displayName: string;
  privacyCode: string;
}

export interface ImportContext {
  /** Holds the import's transaction. */
  client: ClientBase;
  roster: Roster;
  now: Date;
  issuedCodes: IssuedCode[];
  underageStudents: UnderageStudent[];
  isPartial: boolean;
}

export type StagedValue = string | number | boolean | null;

/** How one kind of table is validated into the temporary table `staged`, then applied from it. */
export interface TableDefinition<Column extends string = string> {
  /** The input column whose values later tables refer to. */
  idColumn?: string;
  /** The SQL type of each column of `staged`. */
  stagedColumns: Record<Column, string>;
  validateRow: (row: SourceRow, context: ImportContext) => Record<NoInfer<Column>, StagedValue>;
  merge: MergeRule;
  leavers?: LeaverRule;
  /** Updates what depends on this table, after the merge and the leavers. */
  updateDependants?: (context: ImportContext) => Promise<unknown>;
}

export function defineTable<Column extends string>(
  definition: TableDefinition<Column>,
): TableDefinition {
  return definition;
}
