import { occupationCodeSchema } from "@waymark/contract/careers";
import { MAX_NOTE_LENGTH } from "@waymark/contract/common";

import type { occupations, Translations } from "../../db/schema/careers";
import { createFileError, ProblemList } from "../problems";
import type { InputFile } from "../read/input-files";
import { readRows, type SourceRow, type TableOptions } from "../read/table";
import { createTextParser } from "../validate/cells";
import { CellError } from "../validate/row";

/** The whole catalogue is sent to the phone, for search on the device. */
const MAX_OCCUPATION_COUNT = 5_000;

export type OccupationRecord = Omit<typeof occupations.$inferSelect, "releaseId">;

/** An agency's validated data, whatever its format. */
export interface Release {
  name: string;
  credit: Translations<string>;
  occupations: OccupationRecord[];
}

export const parseLongText = createTextParser(MAX_NOTE_LENGTH);

export function parseOccupationCode(text: string): string {
  if (!occupationCodeSchema.safeParse(text).success) {
    throw new CellError(`"${text}" is not a code of up to 40 letters, digits, dots and hyphens`);
  }
  return text;
}

/** Calls `readRow` for each row, then throws one `ImportError` for all of its `CellError`s. */
export async function forEachRow(
  file: InputFile,
  options: TableOptions,
  readRow: (row: SourceRow) => void,
): Promise<void> {
  const problems = new ProblemList();
  for await (const row of readRows(file, options)) {
    try {
      readRow(row);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const { column, message: cause } = error;
      problems.addProblem({ fileName: file.name, rowNumber: row.rowNumber, column, cause });
    }
  }
  problems.assertEmpty();
}

/** Reads a file with one row per occupation, and returns the occupations by code. */
export async function readOccupations(
  file: InputFile,
  options: TableOptions,
  readOccupation: (row: SourceRow) => OccupationRecord,
): Promise<Map<string, OccupationRecord>> {
  const occupationsByCode = new Map<string, OccupationRecord>();
  await forEachRow(file, options, (row) => {
    const occupation = readOccupation(row);
    if (occupationsByCode.has(occupation.code)) {
      throw new CellError(`an earlier row has the code "${occupation.code}"`);
    }
    if (occupationsByCode.size === MAX_OCCUPATION_COUNT) {
      throw createFileError(file.name, `the limit is ${MAX_OCCUPATION_COUNT} occupations`);
    }
    occupationsByCode.set(occupation.code, occupation);
  });
  if (occupationsByCode.size === 0) throw createFileError(file.name, "it lists no occupations");
  return occupationsByCode;
}
