import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";

import { OperatorError } from "../../operator-error";
import { type SourceTable, TABLE_KINDS } from "../source";
import { readCsvLines } from "./csv";
import { applyHeader, normaliseName } from "./header";

export async function openImportPath(inputPath: string): Promise<SourceTable[]> {
  const filePaths = (await stat(inputPath)).isDirectory()
    ? (await readdir(inputPath)).map((fileName) => path.join(inputPath, fileName))
    : [inputPath];

  const tables = filePaths.flatMap((filePath) => {
    const fileName = path.basename(filePath);
    const kind = TABLE_KINDS.find((candidate) => normaliseName(fileName) === `${candidate}.csv`);
    return kind
      ? [
          {
            kind,
            fileName,
            readBatches: () => applyHeader(readCsvLines(createReadStream(filePath))),
          },
        ]
      : [];
  });
  if (tables.length === 0) {
    throw new OperatorError(
      `${inputPath} holds no import file. Expected one named ${TABLE_KINDS.join(", ")}.`,
    );
  }
  return tables;
}
