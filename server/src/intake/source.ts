/** In dependency order: a table may refer to records of the tables before it. */
export const TABLE_KINDS = [
  "schools",
  "classes",
  "people",
  "enrolments",
  "parent_links",
  "personality",
  "sel",
  "interests",
  "academics",
  "reports",
] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

export interface SourceRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed text by normalised column name. */
  cells: Record<string, string | undefined>;
}

/** One table of input, whatever its format. `readBatches` may be called more than once. */
export interface SourceTable {
  kind: TableKind;
  fileName: string;
  readBatches: () => AsyncIterable<SourceRow[]> | Iterable<SourceRow[]>;
}

export type SourceRecord = Record<string, string | number | boolean | null | undefined>;

/** Wraps records that are already in memory. */
export function createRecordTables(
  recordsByKind: Partial<Record<TableKind, SourceRecord[]>>,
): SourceTable[] {
  const toRow = (record: SourceRecord, index: number): SourceRow => ({
    rowNumber: index + 1,
    cells: Object.fromEntries(
      Object.entries(record).map(([column, value]) => [column, String(value ?? "").trim()]),
    ),
  });
  return TABLE_KINDS.flatMap((kind) => {
    const records = recordsByKind[kind];
    return records ? [{ kind, fileName: kind, readBatches: () => [records.map(toRow)] }] : [];
  });
}
