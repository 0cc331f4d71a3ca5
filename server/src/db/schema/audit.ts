import { bigint, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { defineTimestampColumn } from "../columns";
import { allowInsert, isActingUser } from "../policies";

export const auditKindEnum = pgEnum("audit_kind", [
  "sign_in",
  "sign_in_refused",
  "request_refused",
  "profile_opened",
  "case_opened",
]);

/** Append-only, with ids and no content. It has no foreign keys: a refused id may not exist. */
export const auditEvents = pgTable(
  "audit_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    at: defineTimestampColumn().notNull(),
    kind: auditKindEnum().notNull(),
    actorId: uuid().notNull(),
    /** The student whose record was opened, or the id that a refused request named. */
    subjectId: uuid(),
    /** A route pattern or an error code. */
    detail: text(),
  },
  (table) => [
    index().on(table.subjectId),
    index().on(table.actorId),
    allowInsert(isActingUser(table.actorId)),
  ],
);
