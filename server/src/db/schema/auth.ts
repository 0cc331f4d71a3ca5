import { sql } from "drizzle-orm";
import { boolean, index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { defineIdColumn, defineTimestampColumn } from "../columns";
import { allowDelete, allowSelect, allowUpdate, isActingUser } from "../policies";
import { users } from "./people";

export const sessions = pgTable(
  "sessions",
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    deviceName: text(),
    biometricEnabled: boolean().notNull().default(false),
    createdAt: defineTimestampColumn().notNull(),
    expiresAt: defineTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    allowSelect(isActingUser(table.userId)),
    allowUpdate(isActingUser(table.userId)),
    allowDelete(isActingUser(table.userId)),
  ],
);

/** An account's pending one-time code and its counters. Locking the row serialises attempts. */
export const signInStates = pgTable("sign_in_states", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  otpHash: text(),
  otpExpiresAt: defineTimestampColumn(),
  sendTimes: defineTimestampColumn()
    .array()
    .notNull()
    .default(sql`'{}'`),
  failureCount: smallint().notNull().default(0),
  lockedUntil: defineTimestampColumn(),
}).enableRLS();
