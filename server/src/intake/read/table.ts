import { createFileError, ImportError } from "../problems";
import { type CsvDialect, previewCsvLines, readCsvLines } from "./csv";
import { findHeader, type HeaderCandidate, nameColumns } from "./header";
import { getExtension, type InputFile } from "./input-files";
import { readWorksheets } from "./xlsx";

const DELIMITERS = [",", ";", "\t", "|"];
const SPACE_BEFORE_QUOTE = /^ +"/;
const SPLIT_NUMBER = /(^|,) *\d{1,3},\d+%?,/;

export interface SourceRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed text by column name. */
  cells: Record<string, string | undefined>;
}

export interface Table {
  fileName: string;
  columns: string[];
  /** Yields the non-empty rows below the header. May be called more than once. */
  readBatches: () => AsyncIterable<SourceRow[]> | Iterable<SourceRow[]>;
}

export interface TableOptions {
  /** Matched in any case or spacing. A row's cells are keyed by the spelling given here. */
  requiredColumns?: readonly string[];
  optionalColumns?: readonly string[];
  /** For tab-separated text in which quotation marks are ordinary characters. */
  isUnquotedTsv?: boolean;
}

interface Sheet {
  header: HeaderCandidate;
  /** Absent for a workbook. */
  dialect?: CsvDialect;
  readLines: () => AsyncIterable<string[][]> | Iterable<string[][]>;
}

function pickBestHeader<Candidate extends { header: HeaderCandidate }>(
  candidates: Candidate[],
): Candidate {
  return candidates.reduce((best, candidate) =>
    candidate.header.matchCount > best.header.matchCount ? candidate : best,
  );
}

/** The table is on the sheet that has its header. Other sheets may hold notes. */
async function openWorkbook(file: InputFile, knownColumns: string[]): Promise<Sheet> {
  const worksheets = (await readWorksheets(file)).map((worksheet) => ({
    ...worksheet,
    header: findHeader(worksheet.lines, knownColumns),
  }));
  const tableSheets = worksheets.filter(({ header }) => header.matchCount > 1);
  if (tableSheets.length > 1) {
    const names = tableSheets.map(({ name }) => `"${name}"`).join(", ");
    throw createFileError(
      file.name,
      `several sheets hold data (${names}). Keep one of them in each workbook`,
    );
  }

  const { header, lines, errorAddress } = pickBestHeader(worksheets);
  if (errorAddress) {
    throw createFileError(
      file.name,
      `cell ${errorAddress} holds a formula error. Correct it or clear it`,
    );
  }
  return { header, readLines: () => [lines] };
}

/** The delimiter is the one that splits the header, whatever a title or decimal commas suggest. */
async function openText(
  file: InputFile,
  knownColumns: string[],
  isUnquoted: boolean,
): Promise<Sheet> {
  const candidates: Sheet[] = [];
  for (const delimiter of isUnquoted ? ["\t"] : DELIMITERS) {
    const dialect = { delimiter, isUnquoted };
    const header = findHeader(await previewCsvLines(file, dialect), knownColumns);
    candidates.push({ header, dialect, readLines: () => readCsvLines(file, dialect) });
  }
  return pickBestHeader(candidates);
}

/** Says why a line's cells may not be under their own headers, if so. */
function describeMisalignment(
  line: string[],
  columns: string[],
  dialect: CsvDialect | undefined,
): string | undefined {
  if (dialect && !dialect.isUnquoted && line.some((cell) => SPACE_BEFORE_QUOTE.test(cell))) {
    return "a space stands between a separator and a quotation mark. Remove the space";
  }
  const hasUnnamedValue = line.some((cell, index) => !columns[index] && cell.trim());
  // Extra blank cells are harmless unless a decimal comma may have made them: `97,5,` is either 97
  // and 5, or 97.5 and a blank.
  const mayHaveSplitNumber =
    line.length > columns.length && dialect?.delimiter === "," && SPLIT_NUMBER.test(line.join(","));
  if (hasUnnamedValue || mayHaveSplitNumber) {
    return "the row has more cells than the header has names. Name every column, and put quotes around a value that contains the separator";
  }
  return undefined;
}

async function* readRowBatches(
  fileName: string,
  { header, dialect, readLines }: Sheet,
  columns: string[],
): AsyncIterable<SourceRow[]> {
  let rowNumber = 0;
  for await (const lines of readLines()) {
    const rows: SourceRow[] = [];
    for (const line of lines) {
      rowNumber++;
      if (rowNumber <= header.rowNumber || line.every((cell) => !cell.trim())) continue;
      const cause = describeMisalignment(line, columns, dialect);
      if (cause) throw createFileError(fileName, cause, rowNumber);
      const cells: SourceRow["cells"] = {};
      columns.forEach((column, index) => {
        if (column) cells[column] = line[index]?.trim() ?? "";
      });
      rows.push({ rowNumber, cells });
    }
    yield rows;
  }
}

/** Opens an .xlsx workbook or delimited text. Throws `ImportError` for a file that is unreadable. */
export async function openTable(
  file: InputFile,
  { requiredColumns = [], optionalColumns = [], isUnquotedTsv = false }: TableOptions,
): Promise<Table> {
  const fileName = file.name;
  const knownColumns = [...requiredColumns, ...optionalColumns];
  const sheet =
    getExtension(fileName) === ".xlsx"
      ? await openWorkbook(file, knownColumns)
      : await openText(file, knownColumns, isUnquotedTsv);
  const columns = nameColumns(fileName, sheet.header, knownColumns);

  const problems = requiredColumns
    .filter((column) => !columns.includes(column))
    .map((column) => ({ fileName, column, cause: "the column is missing" }));
  if (problems.length > 0) throw new ImportError(problems);
  return {
    fileName,
    columns: columns.filter(Boolean),
    readBatches: () => readRowBatches(fileName, sheet, columns),
  };
}

/** Streams a file's rows one at a time. */
export async function* readRows(file: InputFile, options: TableOptions): AsyncIterable<SourceRow> {
  const table = await openTable(file, options);
  for await (const rows of table.readBatches()) yield* rows;
}
