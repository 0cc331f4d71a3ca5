import type { SourceTable } from "../source";
import type { ImportContext, TableDefinition } from "../tables/table-definition";
import { isNumeric } from "./cells";
import { listKnownColumns } from "./columns";
import { type DateOrder, inferDateOrder } from "./dates";

/**
 * A first pass over a table, for what only whole columns can tell. It also loads the records that
 * rows refer to, because no query can run during the second pass's COPY.
 */
export async function scanTable(
  { fileName, columns, readBatches }: SourceTable,
  { columns: rules, dateColumn }: TableDefinition,
  { roster, reportProgress, warnings }: ImportContext,
) {
  const knownColumns = listKnownColumns(rules);
  const ignoredColumns = new Set(
    rules.importsOtherNumbers ? columns.filter((column) => !knownColumns.includes(column)) : [],
  );
  let rowCount = 0;
  let dateOrder: DateOrder | undefined;

  for await (const rows of readBatches()) {
    await roster.loadReferences(rows);
    for (const { cells } of rows) {
      if (dateColumn) dateOrder ??= inferDateOrder(cells[dateColumn] ?? "");
      for (const column of ignoredColumns) {
        if (isNumeric(cells[column] ?? "")) ignoredColumns.delete(column);
      }
    }
    rowCount += rows.length;
    reportProgress({ fileName, phase: "reading", checkedRowCount: 0, rowCount });
  }

  for (const column of ignoredColumns) {
    warnings.push({ fileName, column, cause: "unknown column without numbers, not imported" });
  }
  return { rowCount, dateOrder, ignoredColumns };
}
