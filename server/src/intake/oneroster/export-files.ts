import path from "node:path";

import { createFileError, ImportError } from "../problems";
import type { InputFile } from "../read/input-files";
import { foldName } from "../read/names";
import { openTable, readRows, type SourceRow, type Table } from "../read/table";

/** The only columns that are read. Passwords and other demographics are not among them. */
const COLUMNS = {
  orgs: { requiredColumns: ["sourcedId", "name", "type"], optionalColumns: [] },
  classes: { requiredColumns: ["sourcedId", "title", "schoolSourcedId"], optionalColumns: [] },
  users: {
    requiredColumns: ["sourcedId", "givenName", "familyName"],
    optionalColumns: [
      "enabledUser",
      "role",
      "orgSourcedIds",
      "agentSourcedIds",
      "email",
      "sms",
      "phone",
      "grades",
    ],
  },
  roles: {
    requiredColumns: ["userSourcedId", "role", "orgSourcedId"],
    optionalColumns: ["endDate"],
  },
  enrollments: {
    requiredColumns: ["classSourcedId", "userSourcedId", "role"],
    optionalColumns: ["endDate"],
  },
  demographics: { requiredColumns: ["sourcedId"], optionalColumns: ["birthDate"] },
};
type ExportFileName = keyof typeof COLUMNS;

const FILE_NAMES = [...Object.keys(COLUMNS), "manifest", "academicSessions", "courses"];

export interface OneRosterExport {
  orgs: Table;
  users: Table;
  /** Only in version 1.2. Version 1.1 keeps roles in `users`. */
  roles?: Table;
  classes?: Table;
  enrollments?: Table;
  demographics?: Table;
}

function isNamed(file: InputFile, name: string): boolean {
  return foldName(path.basename(file.name)) === foldName(`${name}.csv`);
}

export function isOneRosterExport(files: InputFile[]): boolean {
  return files.some((file) => isNamed(file, "manifest") || isNamed(file, "orgs"));
}

export function isOneRosterFile(file: InputFile): boolean {
  return FILE_NAMES.some((name) => isNamed(file, name));
}

function requireFile(files: InputFile[], name: string): InputFile {
  const [file, duplicate] = files.filter((candidate) => isNamed(candidate, name));
  if (!file) throw createFileError(`${name}.csv`, "this file of the OneRoster export is missing");
  if (duplicate) throw createFileError(duplicate.name, "import one OneRoster export at a time");
  return file;
}

async function readManifest(file: InputFile): Promise<Map<string, string>> {
  const manifest = new Map<string, string>();
  for await (const { cells } of readRows(file, { requiredColumns: ["propertyName", "value"] })) {
    manifest.set(cells.propertyName ?? "", cells.value?.toLowerCase() ?? "");
  }
  const problems = [...manifest]
    .filter(([property, value]) => property.startsWith("file.") && value === "delta")
    .map(([property]) => ({
      fileName: `${property.replace("file.", "")}.csv`,
      cause: "the manifest marks it as a delta file. Export it in bulk mode",
    }));
  if (problems.length > 0) throw new ImportError(problems);
  return manifest;
}

export async function openExportFiles(files: InputFile[]): Promise<OneRosterExport> {
  const manifestFile = requireFile(files, "manifest");
  const manifest = await readManifest(manifestFile);
  const version = manifest.get("oneroster.version") ?? "";
  if (!/^1\.[12]\b/.test(version)) {
    throw createFileError(
      manifestFile.name,
      `oneroster.version is "${version}". Export version 1.1 or 1.2`,
    );
  }

  const hasRolesFile = version.startsWith("1.2");
  const openFile = (name: ExportFileName, extraRequiredColumns: string[] = []) =>
    openTable(requireFile(files, name), {
      requiredColumns: [...COLUMNS[name].requiredColumns, ...extraRequiredColumns],
      optionalColumns: ["status", ...COLUMNS[name].optionalColumns],
    });
  const openIfListed = (name: ExportFileName) =>
    manifest.get(`file.${name}`) === "bulk" || files.some((file) => isNamed(file, name))
      ? openFile(name)
      : undefined;
  return {
    orgs: await openFile("orgs"),
    users: await openFile("users", hasRolesFile ? [] : ["role", "orgSourcedIds"]),
    roles: hasRolesFile ? await openFile("roles") : undefined,
    classes: await openIfListed("classes"),
    enrollments: await openIfListed("enrollments"),
    demographics: await openIfListed("demographics"),
  };
}

/** Some systems leave removed records in a bulk file, marked by their status. */
export function isLive({ cells }: SourceRow): boolean {
  return !["tobedeleted", "inactive"].includes(foldName(cells.status ?? ""));
}

export async function* readLiveRows(table: Table | undefined): AsyncIterable<SourceRow> {
  for await (const rows of table?.readBatches() ?? []) yield* rows.filter(isLive);
}

export function splitList(text = ""): string[] {
  return text
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean);
}
