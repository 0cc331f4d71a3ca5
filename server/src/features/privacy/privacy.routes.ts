import { privacyEndpoints } from "@waymark/contract/privacy";
import { sql } from "drizzle-orm";

import { sessions } from "../../db/schema/auth";
import { db } from "../../db/scope";
import { buildSinglePage } from "../../http/pagination";
import { deleteRecord } from "../../http/records";
import { defineRoute } from "../../http/route";
import { enqueueJobs } from "../../jobs/job";
import { getDeletionDeadline } from "./deletion-deadline";
import { notifySchoolJob } from "./deletion-notice.jobs";
import { listDevices } from "./devices.queries";

export const privacyRoutes = [
  defineRoute(privacyEndpoints.listDevices, async ({ actor, now }) =>
    buildSinglePage(await listDevices(actor, now)),
  ),

  defineRoute(privacyEndpoints.signOutDevice, ({ params }) => deleteRecord(sessions, params.id)),

  defineRoute(privacyEndpoints.requestDeletion, async ({ actor, now }) => {
    // Queued first: the request deletes this session, and with it the acting user.
    await enqueueJobs(notifySchoolJob, [{ userId: actor.id }]);
    await db.execute(sql`select request_own_deletion(${now})`);
    const { dueDate } = getDeletionDeadline(now, now, actor.timeZone);
    return { deletionStatus: "pending" as const, dueDate };
  }),
];
