import * as z from "zod";

import { createPageSchema, dateSchema, idParamsSchema, idSchema, STAFF_ROLES } from "./common";
import { defineEndpoints } from "./endpoint";
import { studentWithRiskSchema } from "./students";

const guidanceStatusSchema = z.object({
  /** Days since the student's latest meeting. Null if there has been none. */
  daysSinceMeeting: z.int().nullable(),
  /** The student's case that is not closed. */
  caseId: idSchema.nullable(),
  /** Present while the student is set aside. With no `until`, only worse data ends that. */
  setAside: z.object({ until: dateSchema.nullable() }).nullable(),
});
export type GuidanceStatus = z.infer<typeof guidanceStatusSchema>;

export const attentionItemSchema = studentWithRiskSchema
  .pick({ displayName: true, className: true, index: true, band: true })
  .extend({
    studentId: idSchema,
    /** In the request's language. */
    reasons: z.array(z.string()),
    /** Null for a teacher. */
    guidance: guidanceStatusSchema.nullable(),
  });
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const attentionFilterSchema = z.object({
  gradeLevel: z.coerce.number<number>().int().min(5).max(12).optional(),
  classId: idSchema.optional(),
});
export type AttentionFilter = z.infer<typeof attentionFilterSchema>;

const filterOptionsSchema = z.object({
  gradeLevels: z.array(z.int()),
  classes: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type AttentionFilterOptions = z.infer<typeof filterOptionsSchema>;

export const attentionEndpoints = defineEndpoints({
  listAttention: {
    method: "get",
    path: "/attention",
    summary: "List the students who need attention, most urgent first, in one page",
    access: STAFF_ROLES,
    query: attentionFilterSchema,
    response: createPageSchema(attentionItemSchema).extend({
      /** Those left out of `items` because a counsellor set them aside. Empty for a teacher. */
      setAsideItems: z.array(attentionItemSchema),
      filterOptions: filterOptionsSchema,
    }),
  },
  saveSetAside: {
    method: "put",
    path: "/students/:id/set-aside",
    summary: "Set a student aside until a date or until their data gets worse, whichever is first",
    access: ["counsellor"],
    params: idParamsSchema,
    body: z.object({ until: dateSchema.nullable().default(null) }),
  },
  deleteSetAside: {
    method: "delete",
    path: "/students/:id/set-aside",
    summary: "Bring a student who was set aside back to the list",
    access: ["counsellor"],
    params: idParamsSchema,
  },
});
