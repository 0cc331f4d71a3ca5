import { pipeline } from "node:stream/promises";

import { from as copyFrom } from "pg-copy-streams";

import type { TableProblem } from "../problems";
import type { SourceRow } from "../read/table";
import type { SourceTable } from "../source";
import type { ImportContext, StagedValue, TableDefinition } from "../tables/table-definition";
import { removeRepeatedRows } from "./repeated-rows";
import { CellError, SkippedRow } from "./row";
import { scanTable } from "./scan";

/** In COPY's CSV format, an unquoted empty field is NULL. */
function encodeValue(value: StagedValue | undefined): string {
  return typeof value === "string" ? `"${value.replaceAll('"', '""')}"` : String(value ?? "");
}

/** Streams the valid rows of `source` into the temporary table `staged`, one row per key. */
export async function stageTable(
  source: SourceTable,
  definition: TableDefinition,
  context: ImportContext,
) {
  const { client, roster, problems, reportProgress } = context;
  const { fileName, columnLabels } = source;
  const { rowCount, dateOrder, ignoredColumns } = await scanTable(source, definition, context);
  const rowContext = { ...context, dateOrder, ignoredColumns };
  const columns = Object.keys(definition.stagedColumns);
  let skippedCount = 0;

  function addProblem({ column, ...problem }: TableProblem): void {
    problems.addProblem({
      fileName,
      column: column && (columnLabels?.[column] ?? column),
      ...problem,
    });
  }

  function encodeRow(row: SourceRow): string {
    try {
      const values = definition.validateRow(row, rowContext);
      return `${row.rowNumber},${columns.map((column) => encodeValue(values[column])).join(",")}\n`;
    } catch (error) {
      if (error instanceof CellError) {
        addProblem({ rowNumber: row.rowNumber, column: error.column, cause: error.message });
      } else if (error instanceof SkippedRow) skippedCount++;
      else throw error;

      const rejectedId = definition.idColumn && row.cells[definition.idColumn];
      if (rejectedId && !problems.isEmpty()) roster.rejectedIds.add(rejectedId);
      return "";
    }
  }

  async function* encodeBatches() {
    let checkedRowCount = 0;
    for await (const rows of source.readBatches()) {
      yield rows.map(encodeRow).join("");
      checkedRowCount += rows.length;
      reportProgress({ fileName, phase: "checking", checkedRowCount, rowCount });
    }
  }

  const columnTypes = Object.entries(definition.stagedColumns).map((entry) => entry.join(" "));
  await client.query(
    `create temporary table staged (row_number integer, ${columnTypes.join(", ")})`,
  );
  await pipeline(encodeBatches, client.query(copyFrom("copy staged from stdin (format csv)")));
  await client.query("analyze staged");

  (await removeRepeatedRows(client, definition)).forEach(addProblem);
  (await definition.findProblems?.(client))?.forEach(addProblem);
  return { rowCount, skippedCount };
}
