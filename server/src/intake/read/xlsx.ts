import { buffer, text } from "node:stream/consumers";

import readWorkbook from "read-excel-file/node";
import { fromBufferPromise } from "yauzl";

import { createFileError } from "../problems";
import type { InputFile } from "./input-files";
import { listSheetMarks } from "./xlsx-marks";
import { listZipEntries } from "./zip";

/** A workbook is parsed in memory, so its limit is lower than that of streamed text. */
const WORKBOOK_LIMITS = { maxFileCount: 1_000, maxMegabytes: 100 };
/** What Excel shows. Further digits are binary floating-point error. */
const SIGNIFICANT_DIGITS = 15;

export interface Worksheet {
  name: string;
  /** Each line is an array of cell text. */
  lines: string[][];
  errorAddress?: string;
}

const formatNumber = (value: number) => String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));

/** A spreadsheet's dates have no time zone. The library returns their clock time as UTC. */
function formatDateTime(value: Date): string {
  const roundedTime = Math.round(value.getTime() / 1_000) * 1_000;
  return new Date(roundedTime).toISOString().replace(/(T00:00:00)?\.000Z$/, "");
}

function formatCell(value: unknown, isPercent: boolean): string {
  if (value instanceof Date) return formatDateTime(value);
  if (typeof value === "number") {
    return isPercent ? `${formatNumber(value * 100)}%` : formatNumber(value);
  }
  return typeof value === "string" || typeof value === "boolean" ? String(value) : "";
}

async function readXmlParts(fileName: string, bytes: Buffer): Promise<Map<string, string>> {
  const entries = await listZipEntries(fileName, () => fromBufferPromise(bytes), WORKBOOK_LIMITS);
  const parts = new Map<string, string>();
  for (const entry of entries.filter(({ name }) => /\.(xml|rels)$/.test(name))) {
    parts.set(entry.name, await text(entry.readBytes()));
  }
  return parts;
}

export async function readWorksheets(file: InputFile): Promise<Worksheet[]> {
  const bytes = await buffer(file.readBytes());
  const marks = listSheetMarks(await readXmlParts(file.name, bytes));
  const sheets = await readWorkbook(bytes).catch((error: Error) => {
    throw createFileError(file.name, `it is not a readable workbook (${error.message})`);
  });

  return sheets.map(({ sheet, data }, sheetIndex) => {
    const { percentRows, errorAddress } = marks[sheetIndex] ?? {};
    const lines = data.map((line, rowIndex) =>
      line.map((value, columnIndex) =>
        formatCell(value, percentRows?.get(columnIndex)?.has(rowIndex) ?? false),
      ),
    );
    return { name: sheet, lines, errorAddress };
  });
}
