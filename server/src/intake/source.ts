import { assertColumnCount } from "./read/header";
import type { SourceRow, Table } from "./read/table";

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

/** One table of input, whatever its format. */
export interface SourceTable extends Table {
  kind: TableKind;
  /** What messages call a column, where a mapping has renamed it. */
  columnLabels?: Record<string, string>;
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
    if (!records) return [];
    const columns = [...new Set(records.flatMap((record) => Object.keys(record)))];
    assertColumnCount(kind, columns);
    const rows = records.map(toRow);
    return [{ kind, fileName: kind, columns, readBatches: () => [rows] }];
  });
}
