import * as z from "zod";

import { ImportError } from "../problems";
import type { SourceRow, Table } from "../read/table";
import { readLiveRows } from "./export-files";

const NO_END_DATE = "9999-12-31";

const getEndDate = ({ cells }: SourceRow) => cells.endDate?.slice(0, 10) || NO_END_DATE;

/**
 * Returns a test for whether an enrolment or a role is current. If every row has ended, the export
 * is of a finished school year, and is read as of that year's last day.
 */
export async function createCurrentRowTest(
  table: Table,
  today: string,
): Promise<(row: SourceRow) => boolean> {
  let lastEndDate = "";
  for await (const row of readLiveRows(table)) {
    const endDate = getEndDate(row);
    if (!z.regexes.date.test(endDate)) {
      const cause = `"${endDate}" is not a date written as YYYY-MM-DD`;
      throw new ImportError([
        { fileName: table.fileName, rowNumber: row.rowNumber, column: "endDate", cause },
      ]);
    }
    if (endDate > lastEndDate) lastEndDate = endDate;
  }
  const referenceDate = lastEndDate < today ? lastEndDate : today;
  return (row) => getEndDate(row) >= referenceDate;
}
