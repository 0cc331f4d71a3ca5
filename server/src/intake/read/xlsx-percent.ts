// A cell typed as 85% is stored as 0.85 with a percent format. read-excel-file does not expose
// formats, so this module finds those cells in the workbook's XML.

const BUILT_IN_PERCENT_FORMAT_IDS = ["9", "10"];

function readAttribute(tag: string, name: string): string {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? "";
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

/** Returns the row indexes of the filled percent cells, by column index. */
export function findPercentCells(xmlByPath: Map<string, string>): Map<number, Set<number>> {
  const percentStyles = listPercentStyles(xmlByPath.get("xl/styles.xml") ?? "");
  const rowsByColumn = new Map<number, Set<number>>();
  if (!percentStyles.includes(true)) return rowsByColumn;

  const cellTags = [...xmlByPath]
    .filter(([partPath]) => partPath.startsWith("xl/worksheets/"))
    .flatMap(([, xml]) => findTags(xml, "c"))
    .filter((tag) => !tag.endsWith("/>") && percentStyles[Number(readAttribute(tag, "s"))]);
  for (const tag of cellTags) {
    const [, letters = "", rowNumber] = /^([A-Z]+)(\d+)$/.exec(readAttribute(tag, "r")) ?? [];
    const columnIndex = toColumnIndex(letters);
    const rowIndexes = rowsByColumn.get(columnIndex) ?? new Set();
    rowsByColumn.set(columnIndex, rowIndexes.add(Number(rowNumber) - 1));
  }
  return rowsByColumn;
}
