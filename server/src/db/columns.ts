import { integer, numeric, timestamp, uuid } from "drizzle-orm/pg-core";

export const defineIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so a value survives a round trip through `Date` and a page cursor. */
export const defineTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Exact in PostgreSQL, a number in TypeScript. */
export const defineDecimalColumn = () => numeric({ mode: "number" });

/** Incremented by `updateVersioned`. */
export const defineVersionColumn = () => integer().notNull().default(1);

/** The columns of every record about a student. Pair them with `referenceStudent`. */
export const defineStudentColumns = () => ({
  studentId: uuid().notNull(),
  schoolId: uuid().notNull(),
});
