import { randomBytes } from "node:crypto";

import { isStaffRole, type Role } from "@waymark/contract/common";
import { addHours } from "date-fns/addHours";

import type { OwnerDb } from "../../db/connect";
import { sessions } from "../../db/schema/auth";
import { hashToken } from "../../hasher";

const STAFF_SESSION_DAYS = 7;
const FAMILY_SESSION_DAYS = 30;

export async function createSession(
  ownerDb: OwnerDb,
  user: { id: string; role: Role },
  now: Date,
  deviceName?: string,
) {
  const token = randomBytes(32).toString("base64url");
  const lifetimeDays = isStaffRole(user.role) ? STAFF_SESSION_DAYS : FAMILY_SESSION_DAYS;
  const expiresAt = addHours(now, lifetimeDays * 24);
  await ownerDb.insert(sessions).values({
    userId: user.id,
    tokenHash: hashToken(token),
    deviceName,
    createdAt: now,
    expiresAt,
  });
  return { token, expiresAt };
}
