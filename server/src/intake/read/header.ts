import type { SourceRow } from "../source";

export function normaliseName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, "_");
}

/** Names each cell after its column in the first non-empty line, and drops empty lines. */
export async function* applyHeader(
  lineBatches: AsyncIterable<string[][]>,
): AsyncIterable<SourceRow[]> {
  let columns: string[] | undefined;
  let rowNumber = 0;
  for await (const lines of lineBatches) {
    const rows: SourceRow[] = [];
    for (const line of lines) {
      rowNumber++;
      if (line.every((cell) => !cell.trim())) continue;
      if (!columns) {
        columns = line.map(normaliseName);
        continue;
      }
      const cells: SourceRow["cells"] = {};
      columns.forEach((column, index) => (cells[column] = line[index]?.trim() ?? ""));
      rows.push({ rowNumber, cells });
    }
    yield rows;
  }
}
