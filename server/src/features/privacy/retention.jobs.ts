import { AUDIT_RETENTION_DAYS } from "@waymark/contract/privacy";
import { subDays } from "date-fns/subDays";
import { lte } from "drizzle-orm";
import * as z from "zod";

import { auditEvents } from "../../db/schema/audit";
import { sessions, signInStates } from "../../db/schema/auth";
import { rateLimits } from "../../db/schema/system";
import { defineJob } from "../../jobs/job";

export const removeExpiredRowsJob = defineJob({
  name: "remove_expired_rows",
  payloadSchema: z.unknown(),
  schedule: "30 2 * * *",
  async runJob(_payload, { ownerDb, clock }) {
    const now = clock.getTime();
    await ownerDb
      .update(signInStates)
      .set({ otpHash: null, otpExpiresAt: null })
      .where(lte(signInStates.otpExpiresAt, now));
    await ownerDb.delete(sessions).where(lte(sessions.expiresAt, now));
    await ownerDb.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
    await ownerDb
      .delete(auditEvents)
      .where(lte(auditEvents.at, subDays(now, AUDIT_RETENTION_DAYS)));
  },
});
