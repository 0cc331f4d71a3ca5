import { createFileError, ImportError } from "../problems";
import { foldName, toSnakeCase } from "./names";

const MAX_HEADER_ROW_NUMBER = 50;
const MAX_COLUMN_COUNT = 200;

export interface HeaderCandidate {
  rowNumber: number;
  cells: string[];
  matchCount: number;
}

/** Each row is checked against every column, so an unlimited count would take quadratic time. */
export function assertColumnCount(fileName: string, columns: string[]): void {
  if (columns.length > MAX_COLUMN_COUNT) {
    throw createFileError(fileName, `it has more than the limit of ${MAX_COLUMN_COUNT} columns`);
  }
}

/** Finds the line that names the most of `knownColumns`. Any lines above it are a title. */
export function findHeader(lines: string[][], knownColumns: readonly string[]): HeaderCandidate {
  const knownNames = new Set(knownColumns.map(foldName));
  let header: HeaderCandidate = { rowNumber: 0, cells: [], matchCount: 0 };
  for (const [index, cells] of lines.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
    const matchCount = cells.filter((cell) => knownNames.has(foldName(cell))).length;
    if (matchCount > header.matchCount) header = { rowNumber: index + 1, cells, matchCount };
  }
  return header;
}

/** Spells known columns as `knownColumns` does and others in snake case. A blank name stays blank. */
export function nameColumns(
  fileName: string,
  { rowNumber, cells, matchCount }: HeaderCandidate,
  knownColumns: readonly string[],
): string[] {
  if (matchCount === 0) {
    throw createFileError(
      fileName,
      `no header row was found. Expected UTF-8 text with columns such as ${knownColumns.join(", ")}`,
    );
  }
  if (cells.some((cell) => cell.includes("\0"))) {
    throw createFileError(fileName, 'the header has NUL characters. Save it as "CSV UTF-8"');
  }

  const columns = cells.map(
    (cell) => knownColumns.find((name) => foldName(name) === foldName(cell)) ?? toSnakeCase(cell),
  );
  const names = columns.filter(Boolean);
  assertColumnCount(fileName, names);
  const column = names.find((name, index) => names.indexOf(name) !== index);
  if (column) {
    throw new ImportError([{ fileName, rowNumber, column, cause: "the header has it twice" }]);
  }
  return columns;
}
