import type { AddressedAlert, AlertChanges } from "@waymark/contract/alerts";
import { and, eq, inArray, ne, or, sql } from "drizzle-orm";

import { alertRecipients, alerts } from "../../db/schema/alerts";
import { type Actor, db } from "../../db/scope";
import { HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { listLinkedParents } from "../family/parents.queries";
import {
  buildResendClause,
  isBatchSiblingOf,
  type SendTarget,
  updateSentRecord,
} from "../family/sent-records";
import { enqueueNotices } from "../notices/notices.jobs";
import { ALERT_CHANGED, NO_LINKED_PARENT, RECIPIENT_NOT_LINKED } from "./alerts.errors";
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

export async function sendAlerts(
  { id: fromId, schoolId }: Actor,
  targets: SendTarget[],
  { recipientIds, ...content }: AddressedAlert,
  createdAt: Date,
): Promise<void> {
  const idsByStudent = await resolveRecipients(targets, recipientIds);
  const reachableTargets = targets.filter((target) => idsByStudent.has(target.studentId));
  const storedAlerts = await db
    .insert(alerts)
    .values(
      reachableTargets.map((target) => ({ ...content, ...target, fromId, schoolId, createdAt })),
    )
    .onConflictDoUpdate(buildResendClause(alerts, targets, content))
    .returning({ alertId: alerts.id, studentId: alerts.studentId });

  const recipientRows = storedAlerts.flatMap((alert) =>
    (idsByStudent.get(alert.studentId) ?? []).map((parentId) => ({ ...alert, parentId, schoolId })),
  );
  // A repeated request inserts no recipient, so it queues no second notice.
  const newRecipients = await db
    .insert(alertRecipients)
    .values(recipientRows)
    .onConflictDoNothing()
    .returning({ parentId: alertRecipients.parentId });
  if (content.kind === "warning") {
    await enqueueNotices(newRecipients.map((recipient) => recipient.parentId));
  }
}

/** The still-linked recipients of each alert that the edit would change and leave as a warning. */
async function listRecipientsToNotify(
  alertId: string,
  { kind, title, text, isBatchEdit }: AlertChanges,
): Promise<string[]> {
  const recipients = await db
    .select({ parentId: alertRecipients.parentId })
    .from(alerts)
    .innerJoin(alertRecipients, eq(alertRecipients.alertId, alerts.id))
    .where(
      and(
        or(eq(alerts.id, alertId), isBatchEdit ? isBatchSiblingOf(alerts, alertId) : undefined),
        or(
          ne(alerts.kind, kind ?? alerts.kind),
          ne(alerts.title, title ?? alerts.title),
          ne(alerts.text, text ?? alerts.text),
        ),
        sql`${kind ?? alerts.kind} = 'warning'`,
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

/** A trigger keeps a time that is already stored, so repeating this changes nothing. */
export async function recordReceipt(
  actor: Actor,
  alertId: string,
  times: { readAt: Date; acknowledgedAt?: Date },
): Promise<void> {
  requireRow(
    await db
      .update(alertRecipients)
      .set(times)
      .where(and(eq(alertRecipients.alertId, alertId), eq(alertRecipients.parentId, actor.id)))
      .returning({ alertId: alertRecipients.alertId }),
  );
}

export async function acknowledgeAlert(
  actor: Actor,
  alertId: string,
  version: number | undefined,
  now: Date,
) {
  await recordReceipt(actor, alertId, { readAt: now, acknowledgedAt: now });
  // Checked after the update, whose row lock waits for a concurrent edit of the alert.
  const alert = await getAlert(alertId);
  if (version !== undefined && version !== alert.version) throw new HttpError(ALERT_CHANGED);
  return alert;
}
