// read-excel-file returns a cell typed as 85% as 0.85, and an error such as #DIV/0! as a blank. It
// exposes neither fact, so this module finds those cells in the workbook's XML.

import path from "node:path";

const BUILT_IN_PERCENT_FORMAT_IDS = ["9", "10"];

export interface SheetMarks {
  /** The row indexes of the cells with a percent format, by column index. */
  percentRows: Map<number, Set<number>>;
  /** The first error cell, such as `C2`. */
  errorAddress?: string;
}

function readAttribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? "";
}

function findTags(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${name}(?:\\s[^<>]*)?/?>`, "g")) ?? [];
}

/** A quoted or escaped percent sign is a label, and does not scale the number. */
function isPercentFormat(formatCode: string): boolean {
  return formatCode.replace(/&quot;.*?&quot;|\\./g, "").includes("%");
}

/** Whether each style, by index, has a percent format. */
function listPercentStyles(stylesXml: string): boolean[] {
  const formatIds = findTags(stylesXml, "numFmt")
    .filter((tag) => isPercentFormat(readAttribute(tag, "formatCode")))
    .map((tag) => readAttribute(tag, "numFmtId"))
    .concat(BUILT_IN_PERCENT_FORMAT_IDS);
  const cellStylesXml = stylesXml.split("cellXfs")[1] ?? "";
  return findTags(cellStylesXml, "xf").map((tag) =>
    formatIds.includes(readAttribute(tag, "numFmtId")),
  );
}

/** `A` is 0 and `AA` is 26. */
function toColumnIndex(letters: string): number {
  const toNumber = (letter: string) => letter.charCodeAt(0) - "A".charCodeAt(0) + 1;
  return [...letters].reduce((total, letter) => total * 26 + toNumber(letter), 0) - 1;
}

function findSheetMarks(sheetXml: string, percentStyles: boolean[]): SheetMarks {
  const marks: SheetMarks = { percentRows: new Map() };
  for (const tag of findTags(sheetXml, "c")) {
    if (readAttribute(tag, "t") === "e") marks.errorAddress ??= readAttribute(tag, "r");
    if (!percentStyles[Number(readAttribute(tag, "s"))]) continue;
    const [, letters = "", rowNumber] = /^([A-Z]+)(\d+)$/.exec(readAttribute(tag, "r")) ?? [];
    const columnIndex = toColumnIndex(letters);
    const rowIndexes = marks.percentRows.get(columnIndex) ?? new Set();
    marks.percentRows.set(columnIndex, rowIndexes.add(Number(rowNumber) - 1));
  }
  return marks;
}

function listWorksheetPaths(xmlByPath: Map<string, string>): string[] {
  const relationships = findTags(xmlByPath.get("xl/_rels/workbook.xml.rels") ?? "", "Relationship");
  return findTags(xmlByPath.get("xl/workbook.xml") ?? "", "sheet")
    .flatMap((sheet) =>
      relationships.filter((tag) => readAttribute(tag, "Id") === readAttribute(sheet, "id")),
    )
    .filter((tag) => readAttribute(tag, "Type").endsWith("/worksheet"))
    .map((tag) => path.posix.resolve("/xl", readAttribute(tag, "Target")).slice(1));
}

/** Returns the marks of each worksheet, in the workbook's order. */
export function listSheetMarks(xmlByPath: Map<string, string>): SheetMarks[] {
  const percentStyles = listPercentStyles(xmlByPath.get("xl/styles.xml") ?? "");
  return listWorksheetPaths(xmlByPath).map((sheetPath) =>
    findSheetMarks(xmlByPath.get(sheetPath) ?? "", percentStyles),
  );
}
