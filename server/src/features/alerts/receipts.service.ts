import { and, eq } from "drizzle-orm";

import { alertRecipients } from "../../db/schema/alerts";
import { type Actor, db } from "../../db/scope";
import { HttpError } from "../../http/errors";
import { requireRow } from "../../http/records";
import { ALERT_CHANGED } from "./alerts.errors";
import { getAlert } from "./alerts.queries";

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
