import { and, desc, eq, gt } from "drizzle-orm";

import { sessions } from "../../db/schema/auth";
import { type Actor, db } from "../../db/scope";

export async function listDevices(actor: Actor, now: Date) {
  const rows = await db
    .select({
      id: sessions.id,
      deviceName: sessions.deviceName,
      biometricEnabled: sessions.biometricEnabled,
      createdAt: sessions.createdAt,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, actor.id), gt(sessions.expiresAt, now)))
    .orderBy(desc(sessions.createdAt));
  return rows.map((row) => ({ ...row, isCurrent: row.id === actor.sessionId }));
}
