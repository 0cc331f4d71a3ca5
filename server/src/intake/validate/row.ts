import type { SourceRow } from "../read/table";

/** Rejects one row. `readOptional` and `readRequired` add the column. */
export class CellError extends Error {
  constructor(
    cause: string,
    public column?: string,
  ) {
    super(cause);
  }
}

/** Leaves a row out without reporting a problem. */
export class SkippedRow extends Error {}

export type CellParser<Value> = (text: string) => Value;

/** Returns null for an absent or blank cell, which keeps the stored value. */
export function readOptional<Value>(
  row: SourceRow,
  column: string,
  parseCell: CellParser<Value>,
): Value | null {
  const text = row.cells[column];
  if (!text) return null;
  try {
    return parseCell(text);
  } catch (error) {
    if (error instanceof CellError) error.column = column;
    throw error;
  }
}

export function readRequired<Value>(
  row: SourceRow,
  column: string,
  parseCell: CellParser<Value>,
): Value {
  const value = readOptional(row, column, parseCell);
  if (value !== null) return value;
  throw new CellError("a value is required", column);
}
