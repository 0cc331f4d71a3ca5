import type { ClientBase } from "pg";

import type { TableProblem } from "../problems";
import type { TableDefinition } from "../tables/table-definition";

const MAX_REPORTED_ROW_COUNT = 1_000;

function buildTuple(alias: string, columns: string[]): string {
  return `row(${columns.map((column) => `${alias}.${column}`).join(", ")})`;
}

/** Keeps the first staged row of each key, and reports the later ones whose values differ. */
export async function removeRepeatedRows(
  client: ClientBase,
  { stagedColumns, merge: { keyColumns } }: TableDefinition,
): Promise<TableProblem[]> {
  const allColumns = Object.keys(stagedColumns);
  const { rows } = await client.query<{ rowNumber: number; firstRowNumber: number }>(`
    with original as (
      select * from staged where row_number in (
        select min(row_number) from staged group by ${keyColumns.join(", ")} having count(*) > 1)
    ), removed as (
      delete from staged using original
      where ${buildTuple("staged", keyColumns)} = ${buildTuple("original", keyColumns)}
        and staged.row_number > original.row_number and exists (select from original)
      returning staged.row_number as "rowNumber", original.row_number as "firstRowNumber",
        ${buildTuple("staged", allColumns)} is distinct from ${buildTuple("original", allColumns)} as differs
    )
    select * from removed where differs order by 1 limit ${MAX_REPORTED_ROW_COUNT}`);
  return rows.map(({ rowNumber, firstRowNumber }) => ({
    rowNumber,
    cause: `repeats row ${firstRowNumber} with different values. Keep one of them`,
  }));
}
