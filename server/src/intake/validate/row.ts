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
  throw new CellError(
    column in row.cells ? "a value is required" : "the column is missing",
    column,
  );
}
