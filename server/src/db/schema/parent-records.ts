import { type AnyPgColumn, foreignKey } from "drizzle-orm/pg-core";

import { isActingUser, isParentOf, matchAll } from "../policies";
import { parentLinks } from "./people";

/** A row that holds one parent's response about one child. */
interface ParentRecord {
  parentId: AnyPgColumn;
  studentId: AnyPgColumn;
}

/** False as soon as the link is blocked or inactive. */
export const isActingParent = (table: ParentRecord) =>
  matchAll(isActingUser(table.parentId), isParentOf(table.studentId));

/** Deleting a parent's links erases their responses. */
export function referenceParentLink(table: ParentRecord) {
  return foreignKey({
    name: "parent_link_fk",
    columns: [table.parentId, table.studentId],
    foreignColumns: [parentLinks.parentId, parentLinks.studentId],
  }).onDelete("cascade");
}
