import * as z from "zod";

import { actionItemSchema } from "./action-items";
import { alertSchema } from "./alerts";
import { attentionItemSchema } from "./attention";
import { createPageSchema, cursorQuerySchema, dateSchema, STAFF_ROLES } from "./common";
import { defineEndpoints } from "./endpoint";
import { meetingSummarySchema } from "./meetings";
import { planSummarySchema } from "./plans";

export const WARNING_PERIOD_DAYS = 30;
export const UPCOMING_MEETING_DAYS = 7;

/** The first few items of a list, with the whole list's length. */
function createPreviewSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), totalCount: z.int() });
}

const todaySchema = z.object({
  /** In the school's time zone. */
  date: dateSchema,
  attention: createPreviewSchema(attentionItemSchema),
  actionItems: createPreviewSchema(actionItemSchema).extend({ overdueCount: z.int() }),
  duePlans: createPreviewSchema(planSummarySchema),
  /** The school's for a counsellor. A teacher's own referrals for a teacher. */
  waitingRequestCount: z.int(),
  /** Null for a teacher. */
  guidance: z
    .object({
      meetings: z.array(meetingSummarySchema),
      /** In the `UPCOMING_MEETING_DAYS` days after `date`, earliest first. */
      upcomingMeetings: z.array(meetingSummarySchema),
      /** The counsellor's own cases that are not closed. */
      openCaseCount: z.int(),
      /** In those cases, for any assignee. */
      overdueItemCount: z.int(),
      unacknowledgedWarningCount: z.int(),
    })
    .nullable(),
});
export type Today = z.infer<typeof todaySchema>;

export const todayEndpoints = defineEndpoints({
  getToday: {
    method: "get",
    path: "/today",
    summary: "Read everything on a staff member's Today screen",
    access: STAFF_ROLES,
    response: todaySchema,
  },
  listWarnings: {
    method: "get",
    path: "/warnings",
    summary: "List the school's recent warnings that no parent has acknowledged, newest first",
    access: ["counsellor"],
    query: cursorQuerySchema,
    response: createPageSchema(alertSchema),
  },
});
