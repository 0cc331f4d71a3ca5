import { pipeline } from "node:stream/promises";

import type { ClientBase } from "pg";
import { from as copyFrom } from "pg-copy-streams";

import type { ProblemList } from "../problems";
import type { SourceRow } from "../read/table";
import type { SourceTable } from "../source";
import type { ImportContext, StagedValue, TableDefinition } from "../tables/table-definition";
import { SkippedRow } from "./roster";
import { CellError } from "./row";

/** In COPY's CSV format, an unquoted empty field is NULL. */
function encodeValue(value: StagedValue | undefined): string {
  return typeof value === "string" ? `"${value.replaceAll('"', '""')}"` : String(value ?? "");
}

/** Keeps the first row of each key, and returns the later ones whose values differ from it. */
async function removeRepeatedRows(client: ClientBase, { stagedColumns, merge }: TableDefinition) {
  const keyList = merge.keyColumns.join(", ");
  const buildTuple = (alias: string, columns: string[]) =>
    `row(${columns.map((column) => `${alias}.${column}`).join(", ")})`;
  const allColumns = Object.keys(stagedColumns);
  const { rows } = await client.query<{ rowNumber: number; firstRowNumber: number }>(`
    with original as (
      select * from staged
      where row_number in (select min(row_number) from staged group by ${keyList} having count(*) > 1)
    ), removed as (
      delete from staged using original
      where ${buildTuple("staged", merge.keyColumns)} = ${buildTuple("original", merge.keyColumns)}
        and staged.row_number > original.row_number
      returning staged.row_number as "rowNumber", original.row_number as "firstRowNumber",
        ${buildTuple("staged", allColumns)} is distinct from ${buildTuple("original", allColumns)} as differs
    )
    select * from removed where differs order by 1 limit 1000`);
  return rows;
}

/** Streams the valid rows of `source` into the temporary table `staged`, one row per key. */
export async function stageTable(
  source: SourceTable,
  definition: TableDefinition,
  context: ImportContext,
  problems: ProblemList,
) {
  const { client, roster } = context;
  const { fileName } = source;
  const columns = Object.keys(definition.stagedColumns);
  let skippedCount = 0;

  function encodeRow(row: SourceRow): string {
    try {
      const values = definition.validateRow(row, context);
      return `${row.rowNumber},${columns.map((column) => encodeValue(values[column])).join(",")}\n`;
    } catch (error) {
      if (error instanceof SkippedRow) skippedCount++;
      else if (error instanceof CellError) {
        problems.addProblem({
          fileName,
          rowNumber: row.rowNumber,
          column: error.column,
          cause: error.message,
        });
      } else throw error;

      const rejectedId = definition.idColumn && row.cells[definition.idColumn];
      if (rejectedId) roster.rejectedIds.add(rejectedId);
      return "";
    }
  }

  async function* encodeBatches() {
    for await (const rows of source.readBatches()) yield rows.map(encodeRow).join("");
  }

  const columnDefinitions = Object.entries(definition.stagedColumns).map((entry) =>
    entry.join(" "),
  );
  await client.query(
    `create temporary table staged (row_number integer, ${columnDefinitions.join(", ")})`,
  );
  await pipeline(encodeBatches, client.query(copyFrom("copy staged from stdin (format csv)")));
  await client.query("analyze staged");

  for (const { rowNumber, firstRowNumber } of await removeRepeatedRows(client, definition)) {
    problems.addProblem({
      fileName,
      rowNumber,
      cause: `repeats row ${firstRowNumber} with different values`,
    });
  }
  return { skippedCount };
}
