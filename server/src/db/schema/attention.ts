import type { RiskSnapshot } from "@waymark/contract/risk";
import { date, index, jsonb, pgTable, primaryKey } from "drizzle-orm/pg-core";

import { defineStudentColumns } from "../columns";
import { allowDelete, allowInsert, allowSelect, allowUpdate, isCounsellorOf } from "../policies";
import { referenceStudent } from "./people";

/** Keeps a student off the guidance unit's attention list. The school's counsellors share it. */
export const setAsides = pgTable(
  "set_asides",
  {
    ...defineStudentColumns(),
    /** The date on which the student returns, unless worse data returns them sooner. */
    until: date(),
    /** A copy of the snapshot that the counsellor saw, since an import may overwrite it. */
    baseline: jsonb().$type<RiskSnapshot>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId] }),
    index().on(table.schoolId),
    referenceStudent(table),
    allowSelect(isCounsellorOf(table.schoolId)),
    allowInsert(isCounsellorOf(table.schoolId)),
    allowUpdate(isCounsellorOf(table.schoolId)),
    allowDelete(isCounsellorOf(table.schoolId)),
  ],
);
