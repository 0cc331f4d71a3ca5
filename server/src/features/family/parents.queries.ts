import { and, eq, inArray, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { parentLinks, users } from "../../db/schema/people";
import { db } from "../../db/scope";

/** `isParentOf` for a WHERE clause: the array form lets PostgreSQL use an index on `studentId`. */
export const isLinkedChild = (studentId: AnyPgColumn) =>
  sql`${studentId} = any (array(select linked_student_ids()))`;

/** The parents who can sign in and see these students. A parent gets only their own links. */
export function listLinkedParents(studentIds: string[]) {
  return db
    .select({
      studentId: parentLinks.studentId,
      parentId: parentLinks.parentId,
      displayName: users.displayName,
    })
    .from(parentLinks)
    .innerJoin(users, eq(users.id, parentLinks.parentId))
    .where(
      and(
        inArray(parentLinks.studentId, studentIds),
        eq(parentLinks.active, true),
        eq(parentLinks.blocked, false),
        eq(users.active, true),
        eq(users.deletionStatus, "none"),
      ),
    )
    .orderBy(users.displayName);
}
