import type { AlertRecipient } from "@waymark/contract/alerts";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { alertRecipients, alerts } from "../../db/schema/alerts";
import { users } from "../../db/schema/people";
import { db } from "../../db/scope";
import { authorUsers, studentUsers } from "../../db/user-aliases";
import { buildPage, buildPageClauses } from "../../http/pagination";
import { requireRow } from "../../http/records";
import {
  buildSentRecordColumns,
  formatIsoTimestamp,
  isAboutLinkedChild,
  LATEST_RECORD_COUNT,
  maskCaseId,
} from "../family/sent-records.queries";

const isRecipientOfAlert = eq(alertRecipients.alertId, alerts.id);

const recipientList = sql<AlertRecipient[]>`array_to_json(array(
  select json_build_object(
    'studentId', ${alertRecipients.studentId},
    'parentId', ${alertRecipients.parentId},
    'displayName', ${users.displayName},
    'readAt', ${formatIsoTimestamp(alertRecipients.readAt)},
    'acknowledgedAt', ${formatIsoTimestamp(alertRecipients.acknowledgedAt)})
  from ${alertRecipients} join ${users} on ${users.id} = ${alertRecipients.parentId}
  where ${isRecipientOfAlert} order by ${users.displayName}
))`;

const selectEarliestTime = (column: AnyPgColumn) =>
  formatIsoTimestamp(
    sql`(select min(${column}) from ${alertRecipients} where ${isRecipientOfAlert})`,
  );

const selectAlerts = () =>
  db
    .select({
      ...buildSentRecordColumns(alerts, alerts.fromId),
      caseId: maskCaseId(alerts),
      fromId: alerts.fromId,
      fromName: authorUsers.displayName,
      kind: alerts.kind,
      title: alerts.title,
      text: alerts.text,
      recipients: recipientList,
      readAt: selectEarliestTime(alertRecipients.readAt),
      acknowledgedAt: selectEarliestTime(alertRecipients.acknowledgedAt),
    })
    .from(alerts)
    .innerJoin(studentUsers, eq(studentUsers.id, alerts.studentId))
    .innerJoin(authorUsers, eq(authorUsers.id, alerts.fromId));

const alertQuery = selectAlerts()
  .where(eq(alerts.id, sql.placeholder("alertId")))
  .prepare("alert");

const latestAlertListQuery = selectAlerts()
  .where(eq(alerts.studentId, sql.placeholder("studentId")))
  .orderBy(desc(alerts.createdAt))
  .limit(LATEST_RECORD_COUNT)
  .prepare("latest_alert_list");

const caseAlertListQuery = selectAlerts()
  .where(eq(alerts.caseId, sql.placeholder("caseId")))
  .orderBy(desc(alerts.createdAt))
  .prepare("case_alert_list");

export async function getAlert(alertId: string) {
  return requireRow(await alertQuery.execute({ alertId }));
}

export function listLatestAlerts(studentId: string) {
  return latestAlertListQuery.execute({ studentId });
}

/** Newest first. */
export function listCaseAlerts(caseId: string) {
  return caseAlertListQuery.execute({ caseId });
}

export async function listAlertPage(condition: SQL | undefined, cursor: string | undefined) {
  const page = buildPageClauses({ sortColumn: alerts.createdAt, idColumn: alerts.id, cursor });
  const rows = await selectAlerts()
    .where(and(condition, page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return buildPage(rows, (alert) => alert.createdAt);
}

export function listAlerts(studentId: string, cursor: string | undefined) {
  return listAlertPage(eq(alerts.studentId, studentId), cursor);
}

export function listReceivedAlerts(cursor: string | undefined) {
  return listAlertPage(isAboutLinkedChild(alerts), cursor);
}
