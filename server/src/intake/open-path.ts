import path from "node:path";

import { isOneRosterExport, isOneRosterFile } from "./oneroster/export-files";
import { type OneRosterOptions, openOneRoster } from "./oneroster/open-oneroster";
import { createFileError, formatProblem } from "./problems";
import { getExtension, type InputFile, listInputFiles } from "./read/input-files";
import { foldName, isMisspellingOf } from "./read/names";
import { openTable } from "./read/table";
import { type SourceTable, TABLE_KINDS, type TableKind } from "./source";
import { TABLE_DEFINITIONS } from "./tables/definitions";
import { listKnownColumns } from "./validate/columns";

const READABLE_EXTENSIONS = [".csv", ".tsv", ".txt", ".xlsx"];
const SPREADSHEET_EXTENSIONS = [...READABLE_EXTENSIONS, ".xls", ".xlsm", ".ods", ".numbers"];

interface OpenOptions {
  /** Told of each file or record that is left out. */
  reportWarning?: (warning: string) => void;
  /** Without it, only Waymark's own files are read. */
  oneRoster?: OneRosterOptions;
}

const getBaseName = (file: InputFile) => path.parse(file.name).name;

function findKind(file: InputFile): TableKind | undefined {
  if (!READABLE_EXTENSIONS.includes(getExtension(file.name))) return undefined;
  const name = foldName(getBaseName(file)).replace("enrollments", "enrolments");
  return TABLE_KINDS.find((kind) => foldName(kind) === name);
}

/** True for `acadmics.csv`, `academics (1).csv` and `academics.xls`. */
function isMisnamed(file: InputFile, kind: TableKind): boolean {
  const nameWithoutDigits = getBaseName(file).replace(/\d/g, "");
  return (
    SPREADSHEET_EXTENSIONS.includes(getExtension(file.name)) &&
    isMisspellingOf(nameWithoutDigits, kind)
  );
}

async function openOwnFiles(
  files: InputFile[],
  { reportWarning }: OpenOptions,
): Promise<SourceTable[]> {
  const absentKinds = TABLE_KINDS.filter((kind) => !files.some((file) => findKind(file) === kind));
  const sources: SourceTable[] = [];
  for (const file of files) {
    const kind = findKind(file);
    if (kind) {
      // `runImport` checks for missing columns, so that it reports those of all files together.
      const optionalColumns = listKnownColumns(TABLE_DEFINITIONS[kind].columns);
      sources.push({ kind, ...(await openTable(file, { optionalColumns })) });
      continue;
    }
    const expectedKind = absentKinds.find((candidate) => isMisnamed(file, candidate));
    if (expectedKind) {
      throw createFileError(
        file.name,
        `unknown file. Save it as ${expectedKind}.csv or ${expectedKind}.xlsx, or remove it`,
      );
    }
    reportWarning?.(formatProblem({ fileName: file.name, cause: "unknown file, not imported" }));
  }
  return sources;
}

/** Of two roster files, the second would make leavers of everyone in the first. */
function assertOneFilePerKind(sources: SourceTable[]): void {
  for (const kind of TABLE_KINDS) {
    const [first, second] = sources.filter((source) => source.kind === kind);
    if (first && second) {
      throw createFileError(
        second.fileName,
        `${first.fileName} also holds ${kind}. Remove one, or import them separately`,
      );
    }
  }
}

/** Opens the import files in a directory or a zip, or one such file. */
export async function openImportPath(
  inputPath: string,
  options: OpenOptions = {},
): Promise<SourceTable[]> {
  let files = await listInputFiles(inputPath);
  const sources: SourceTable[] = [];
  if (options.oneRoster && isOneRosterExport(files)) {
    const { tables, warnings } = await openOneRoster(files, options.oneRoster);
    sources.push(...tables);
    for (const warning of warnings) options.reportWarning?.(formatProblem(warning));
    files = files.filter((file) => !isOneRosterFile(file));
  }
  sources.push(...(await openOwnFiles(files, options)));

  if (sources.length === 0) {
    throw createFileError(
      inputPath,
      `no import file was found. Expected a .csv or .xlsx file named ${TABLE_KINDS.join(", ")}`,
    );
  }
  assertOneFilePerKind(sources);
  return sources;
}
