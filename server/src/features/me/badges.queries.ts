import { isStaffRole } from "@waymark/contract/common";
import type { BadgeCounts } from "@waymark/contract/me";
import { and, eq, isNull, sql } from "drizzle-orm";

import { alertRecipients } from "../../db/schema/alerts";
import { surveys } from "../../db/schema/surveys";
import { tasks } from "../../db/schema/tasks";
import { type Actor, db } from "../../db/scope";
import { isLinkedChild } from "../family/parents.queries";
import { isOpenAndUnanswered } from "../surveys/surveys.queries";

const NO_BADGES: BadgeCounts = { openTasks: 0, unreadAlerts: 0, openSurveys: 0 };

const userId = sql.placeholder("userId");
const singleRow = sql`(select) as single_row`;

const studentBadgesQuery = db
  .select({
    openTasks: db.$count(tasks, and(eq(tasks.studentId, userId), eq(tasks.status, "open"))),
  })
  .from(singleRow)
  .prepare("student_badges");

const parentBadgesQuery = db
  .select({
    unreadAlerts: db.$count(
      alertRecipients,
      and(eq(alertRecipients.parentId, userId), isNull(alertRecipients.readAt)),
    ),
    openSurveys: db.$count(surveys, and(isLinkedChild(surveys.studentId), isOpenAndUnanswered)),
  })
  .from(singleRow)
  .prepare("parent_badges");

export async function countBadges({ id, role, today }: Actor): Promise<BadgeCounts> {
  if (isStaffRole(role)) return NO_BADGES;
  const query = role === "student" ? studentBadgesQuery : parentBadgesQuery;
  const [counts] = await query.execute({ userId: id, today });
  return { ...NO_BADGES, ...counts };
}
