import { buffer, text } from "node:stream/consumers";

import readWorkbook from "read-excel-file/node";
import { fromBufferPromise } from "yauzl";

import { createFileError } from "../problems";
import type { InputFile } from "./input-files";
import { findPercentCells } from "./xlsx-percent";
import { listZipEntries } from "./zip";

/** A workbook is parsed in memory, so its limit is lower than that of streamed text. */
const WORKBOOK_LIMITS = { maxFileCount: 1_000, maxMegabytes: 100 };
/** What Excel shows. Further digits are binary floating-point error. */
const SIGNIFICANT_DIGITS = 15;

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
  for (const entry of entries.filter(({ name }) => name.endsWith(".xml"))) {
    parts.set(entry.name, await text(entry.readBytes()));
  }
  return parts;
}

/** Reads a workbook's only filled sheet as lines of cell text. */
export async function readXlsxLines(file: InputFile): Promise<string[][]> {
  const bytes = await buffer(file.readBytes());
  const percentCells = findPercentCells(await readXmlParts(file.name, bytes));
  const sheets = await readWorkbook(bytes).catch((error: Error) => {
    throw createFileError(file.name, `it is not a readable workbook (${error.message})`);
  });

  const filledSheets = sheets.filter(({ data }) => data.length > 0);
  if (filledSheets.length > 1) {
    const sheetNames = filledSheets.map(({ sheet }) => `"${sheet}"`).join(", ");
    throw createFileError(
      file.name,
      `several sheets hold data (${sheetNames}). Keep one sheet in each workbook`,
    );
  }
  return (filledSheets[0]?.data ?? []).map((line, rowIndex) =>
    line.map((value, columnIndex) =>
      formatCell(value, percentCells.get(columnIndex)?.has(rowIndex) ?? false),
    ),
  );
}
