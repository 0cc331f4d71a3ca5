import path from "node:path";

import { createFileError } from "./problems";
import { listInputFiles } from "./read/input-files";
import { foldName } from "./read/names";
import { openTable } from "./read/table";
import { type SourceTable, TABLE_KINDS } from "./source";

const ID_COLUMNS = ["school_id", "class_id", "person_id", "student_id", "privacy_code"];

export async function openImportPath(inputPath: string): Promise<SourceTable[]> {
  const tables: SourceTable[] = [];
  for (const file of await listInputFiles(inputPath)) {
    const kind = TABLE_KINDS.find(
      (name) => foldName(name) === foldName(path.parse(file.name).name),
    );
    if (kind) tables.push({ kind, ...(await openTable(file, { optionalColumns: ID_COLUMNS })) });
  }
  if (tables.length === 0) {
    throw createFileError(inputPath, `expected a file named ${TABLE_KINDS.join(", ")}`);
  }
  return tables;
}
