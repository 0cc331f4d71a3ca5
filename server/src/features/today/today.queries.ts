import { WARNING_PERIOD_DAYS } from "@waymark/contract/today";
import { subDays } from "date-fns/subDays";
import { and, count, countDistinct, eq, gte, isNotNull, lt, ne, not, notExists } from "drizzle-orm";

import { matchAll } from "../../db/policies";
import { alertRecipients, alerts } from "../../db/schema/alerts";
import { actionItems, cases } from "../../db/schema/cases";
import { type Actor, db } from "../../db/scope";
import { requireRow } from "../../http/records";
import { listAlertPage } from "../alerts/alerts.queries";

const acknowledgementsOfAlert = db
  .select({ alertId: alertRecipients.alertId })
  .from(alertRecipients)
  .where(
    and(
      eq(alertRecipients.alertId, alerts.id),
      eq(alertRecipients.schoolId, alerts.schoolId),
      isNotNull(alertRecipients.acknowledgedAt),
    ),
  );

const isUnacknowledgedWarning = ({ schoolId }: Actor, now: Date) =>
  matchAll(
    eq(alerts.schoolId, schoolId),
    eq(alerts.kind, "warning"),
    gte(alerts.createdAt, subDays(now, WARNING_PERIOD_DAYS)),
    notExists(acknowledgementsOfAlert),
  );

export function listUnacknowledgedWarnings(actor: Actor, now: Date, cursor: string | undefined) {
  return listAlertPage(isUnacknowledgedWarning(actor, now), cursor);
}

export function countUnacknowledgedWarnings(actor: Actor, now: Date): Promise<number> {
  return db.$count(alerts, isUnacknowledgedWarning(actor, now));
}

/** Counts the actor's cases that are not closed, and the overdue items in them, whoever has them. */
export async function getCaseloadCounts({ id, schoolId, today }: Actor) {
  const rows = await db
    .select({ openCaseCount: countDistinct(cases.id), overdueItemCount: count(actionItems.id) })
    .from(cases)
    .leftJoin(
      actionItems,
      and(eq(actionItems.caseId, cases.id), not(actionItems.done), lt(actionItems.dueDate, today)),
    )
    .where(and(eq(cases.schoolId, schoolId), eq(cases.ownerId, id), ne(cases.status, "closed")));
  return requireRow(rows);
}
