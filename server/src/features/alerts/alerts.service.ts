import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import type {
  AddressedAlert,
  AlertChanges,
  AlertContent,
  NewAlert,
} from "@waymark/contract/alerts";
import { and, eq, inArray, ne, or, type SQL, sql } from "drizzle-orm";

import { alertRecipients, alerts } from "../../db/schema/alerts";
import { type Actor, db } from "../../db/scope";
import { ACCESS_DENIED, HttpError } from "../../http/errors";
import { createBatch } from "../family/batches.service";
import { listLinkedParents } from "../family/parents.queries";
import {
  isBatchSiblingOf,
  type SendTarget,
  updateSentRecord,
} from "../family/sent-records.service";
import { enqueueNotices } from "../notices/notices.jobs";
import { ALERT_ALREADY_SENT, NO_LINKED_PARENT, RECIPIENT_NOT_LINKED } from "./alerts.errors";
import { getAlert } from "./alerts.queries";

/** The recipients' ids by student id. A student with no recipient has no entry. */
async function resolveRecipients(targets: SendTarget[], recipientIds: string[] | undefined) {
  const links = await listLinkedParents(targets.map((target) => target.studentId));
  if (links.length === 0) throw new HttpError(NO_LINKED_PARENT);
  const linkedIds = new Set(links.map((link) => link.parentId));
  if (recipientIds?.some((id) => !linkedIds.has(id))) throw new HttpError(RECIPIENT_NOT_LINKED);

  const idsByStudent = new Map<string, string[]>();
  for (const { studentId, parentId } of links) {
    if (recipientIds && !recipientIds.includes(parentId)) continue;
    idsByStudent.set(studentId, [...(idsByStudent.get(studentId) ?? []), parentId]);
  }
  return idsByStudent;
}

/** Matches an alert that differs in any of the given fields. */
const differsFrom = ({ kind, title, text }: Partial<AlertContent>) =>
  or(
    ne(alerts.kind, kind ?? alerts.kind),
    ne(alerts.title, title ?? alerts.title),
    ne(alerts.text, text ?? alerts.text),
  );

/** Skips each target whose alert an earlier request stored. */
async function insertAlerts(
  { id: fromId, schoolId }: Actor,
  targets: SendTarget[],
  { recipientIds, ...content }: AddressedAlert,
  createdAt: Date,
): Promise<void> {
  const idsByStudent = await resolveRecipients(targets, recipientIds);
  const reachableTargets = targets.filter((target) => idsByStudent.has(target.studentId));
  const newAlerts = await db
    .insert(alerts)
    .values(
      reachableTargets.map((target) => ({ ...content, ...target, fromId, schoolId, createdAt })),
    )
    .onConflictDoNothing()
    .returning({ alertId: alerts.id, studentId: alerts.studentId });
  if (newAlerts.length === 0) return;

  const recipientRows = newAlerts.flatMap((alert) =>
    (idsByStudent.get(alert.studentId) ?? []).map((parentId) => ({ ...alert, parentId, schoolId })),
  );
  await db.insert(alertRecipients).values(recipientRows);
  if (content.kind === "warning") await enqueueNotices(recipientRows.map((row) => row.parentId));
}

/** A parent may have read the stored alert, so a repeated request must not replace its content. */
async function assertSameContent(isSentAlert: SQL, content: AlertContent): Promise<void> {
  const differingCount = await db.$count(alerts, and(isSentAlert, differsFrom(content)));
  if (differingCount > 0) throw new HttpError(ALERT_ALREADY_SENT);
}

export async function sendAlert(
  actor: Actor,
  { id = randomUUID(), studentId, caseId, ...alert }: NewAlert,
  now: Date,
) {
  await insertAlerts(actor, [{ id, studentId, caseId }], alert, now);

  const stored = await getAlert(id);
  if (stored.fromId !== actor.id || stored.studentId !== studentId) {
    throw new HttpError(ACCESS_DENIED);
  }
  await assertSameContent(eq(alerts.id, id), alert);
  const storedRecipientIds = new Set(stored.recipients.map((recipient) => recipient.parentId));
  if (alert.recipientIds && !isDeepStrictEqual(storedRecipientIds, new Set(alert.recipientIds))) {
    throw new HttpError(ALERT_ALREADY_SENT);
  }
  return stored;
}

/** Returns the batch's id. */
export async function sendClassAlerts(
  actor: Actor,
  classId: string,
  { id, ...content }: AlertContent & { id?: string },
  now: Date,
): Promise<string> {
  const batch = await createBatch(actor, { id, classId, kind: "alert" }, now);
  await insertAlerts(actor, batch.targets, content, now);
  await assertSameContent(eq(alerts.batchId, batch.id), content);
  return batch.id;
}

/** The still-linked recipients of each alert that the edit would change and leave as a warning. */
async function listRecipientsToNotify(
  alertId: string,
  { isBatchEdit, ...content }: AlertChanges,
): Promise<string[]> {
  const recipients = await db
    .select({ parentId: alertRecipients.parentId })
    .from(alerts)
    .innerJoin(alertRecipients, eq(alertRecipients.alertId, alerts.id))
    .where(
      and(
        or(eq(alerts.id, alertId), isBatchEdit ? isBatchSiblingOf(alerts, alertId) : undefined),
        differsFrom(content),
        sql`${content.kind ?? alerts.kind} = 'warning'`,
        inArray(alertRecipients.parentId, sql`(select family_member_ids(${alerts.studentId}))`),
      ),
    );
  return recipients.map((recipient) => recipient.parentId);
}

/** A changed alert is unread again, so a changed warning also sends a new notice. */
export async function updateAlert(alertId: string, changes: AlertChanges): Promise<void> {
  const recipientIds = await listRecipientsToNotify(alertId, changes);
  await updateSentRecord(alerts, alertId, changes);
  await enqueueNotices(recipientIds);
}
