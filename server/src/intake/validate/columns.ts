import type { Problem } from "../problems";
import { isMisspellingOf, isSimilarTo } from "../read/names";
import type { Table } from "../read/table";

export interface ColumnRules {
  required: readonly string[];
  optional?: readonly string[];
  /** At least one of these is required. */
  anyOf?: readonly string[];
  /** Any other column that holds numbers is imported too, under its own name. */
  importsOtherNumbers?: boolean;
}

export const STUDENT_COLUMNS = ["student_id", "privacy_code"];

export function listKnownColumns({ required, optional = [], anyOf = [] }: ColumnRules): string[] {
  return [...anyOf, ...required, ...optional];
}

function findMissingColumns({ fileName, columns }: Table, rules: ColumnRules): Problem[] {
  const groups = rules.required.map((column): readonly string[] => [column]);
  if (rules.anyOf) groups.unshift(rules.anyOf);
  return groups
    .filter((group) => !group.some((column) => columns.includes(column)))
    .map((group) => ({ fileName, column: group.join(" or "), cause: "the column is missing" }));
}

/** An unknown column is a problem if it resembles an absent one, and otherwise a warning. */
export function checkColumns(table: Table, rules: ColumnRules) {
  const { fileName, columns } = table;
  // An empty list of records has no columns to check.
  const problems = columns.length > 0 ? findMissingColumns(table, rules) : [];
  const warnings: Problem[] = [];

  const knownColumns = listKnownColumns(rules);
  const absentColumns = (rules.optional ?? []).filter((column) => !columns.includes(column));
  const resembles = rules.importsOtherNumbers ? isMisspellingOf : isSimilarTo;
  for (const column of columns.filter((name) => !knownColumns.includes(name))) {
    const expectedColumn = absentColumns.find((name) => resembles(column, name));
    if (expectedColumn) {
      const cause = `unknown column. Rename it to ${expectedColumn}, or remove it`;
      problems.push({ fileName, column, cause });
    } else if (!rules.importsOtherNumbers) {
      warnings.push({ fileName, column, cause: "unknown column, not imported" });
    }
  }
  return { problems, warnings };
}
