import { writeFile } from "node:fs/promises";

import Papa from "papaparse";

import type { IssuedCode } from "../intake/tables/table-definition";
import { OperatorError } from "../operator-error";

const OWNER_ONLY_MODE = 0o600;

/** Writes a new CSV file and flushes it to disk. It is the only copy of these codes. */
export async function writeCodesFile(filePath: string, codes: IssuedCode[]): Promise<void> {
  const csv = Papa.unparse(
    {
      fields: ["person_id", "school_id", "role", "display_name", "privacy_code"],
      data: codes.map((code) => [
        code.personId,
        code.schoolId,
        code.role,
        code.displayName,
        code.privacyCode,
      ]),
    },
    { escapeFormulae: true, newline: "\n" },
  );
  try {
    await writeFile(filePath, `${csv}\n`, { flag: "wx", mode: OWNER_ONLY_MODE, flush: true });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const cause =
      code === "EEXIST"
        ? "exists and may hold earlier codes. Name a new file"
        : `can't be written (${message})`;
    throw new OperatorError(`${filePath} ${cause}. Nothing was changed.`);
  }
}
