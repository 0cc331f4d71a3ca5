import * as z from "zod";

import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  MAX_TITLE_LENGTH,
  ROLES,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { withMessage } from "./validation";

const MAX_PUSH_BYTES = 16 * 1024 * 1024;
const MAX_RECORDS_PER_TABLE = 100_000;
const MAX_CODES_PER_CALL = 10_000;

/** An id of the web platform, as in the import files. */
const platformIdSchema = createTextSchema(MAX_TITLE_LENGTH).min(1);
const personParamsSchema = z.object({ personId: platformIdSchema });
const parentLinkParamsSchema = z.object({
  parentId: platformIdSchema,
  studentId: platformIdSchema,
});
export type ParentLinkIds = z.infer<typeof parentLinkParamsSchema>;

const cellSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

/** The rows of one import file, each keyed by column name. The import validates the values. */
const tableSchema = z.array(z.record(z.string(), cellSchema)).max(MAX_RECORDS_PER_TABLE).optional();

export const recordsSchema = z.strictObject({
  schools: tableSchema,
  classes: tableSchema,
  people: tableSchema,
  enrolments: tableSchema,
  parent_links: tableSchema,
  personality: tableSchema,
  sel: tableSchema,
  interests: tableSchema,
  academics: tableSchema,
  reports: tableSchema,
});

/** Strict, so that a misspelt `dryRun` is refused instead of changing data. */
export const pushSchema = z.strictObject({
  records: recordsSchema,
  partial: z.boolean().default(true),
  allowLeavers: z.boolean().default(false),
  dryRun: z.boolean().default(false),
});
export type Push = z.infer<typeof pushSchema>;

const tableSummarySchema = z.object({
  kind: z.string(),
  created: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  leaving: z.int(),
  skipped: z.int(),
});

const personSchema = z.object({ personId: z.string(), schoolId: z.string() });

const deletionSchema = personSchema.extend({
  role: z.enum(ROLES),
  requestedAt: timestampSchema,
  dueDate: dateSchema,
  /** Negative once the request is overdue. */
  daysLeft: z.int(),
});

const issuedCodesSchema = z.array(
  personSchema.extend({ role: z.string(), displayName: z.string(), privacyCode: z.string() }),
);

const agreementSchema = z.strictObject({ active: z.boolean(), agreementEnds: dateSchema });
export type Agreement = z.infer<typeof agreementSchema>;

export const platformEndpoints = defineEndpoints({
  pushRecords: {
    method: "post",
    path: "/platform/records",
    summary: "Import records, and issue privacy codes to new people",
    access: "platform",
    body: pushSchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    response: z.object({
      tables: z.array(tableSummarySchema),
      underageStudents: z.array(personSchema.extend({ birthYear: z.int().nullable() })),
      warnings: z.array(z.string()),
      /** A dry run counts the codes that it would issue, and lists none. */
      issuedCodeCount: z.int(),
      issuedCodes: issuedCodesSchema,
    }),
  },
  issueCodes: {
    method: "post",
    path: "/platform/codes",
    summary: "Issue new privacy codes, which replace the old ones and end every session",
    access: "platform",
    body: z.strictObject({ personIds: z.array(platformIdSchema).min(1).max(MAX_CODES_PER_CALL) }),
    response: z.object({ issuedCodes: issuedCodesSchema }),
  },
  changeAgreement: {
    method: "patch",
    path: "/platform/schools/:schoolId/agreement",
    summary: "Change a school's agreement",
    access: "platform",
    params: z.object({ schoolId: platformIdSchema }),
    body: agreementSchema.partial().refine(
      (changes) => Object.keys(changes).length > 0,
      withMessage({
        en: "Send active, agreementEnds or both.",
        tr: "active, agreementEnds ya da ikisini birden gönderin.",
      }),
    ),
    response: agreementSchema,
  },
  blockParentLink: {
    method: "put",
    path: "/platform/parent-links/:parentId/:studentId/block",
    summary: "Block a parent's access to one child",
    access: "platform",
    params: parentLinkParamsSchema,
  },
  unblockParentLink: {
    method: "delete",
    path: "/platform/parent-links/:parentId/:studentId/block",
    summary: "Remove the block from a parent link",
    access: "platform",
    params: parentLinkParamsSchema,
  },
  unlockUser: {
    method: "post",
    path: "/platform/users/:personId/unlock",
    summary: "End a user's sign-in lock and reset their counts of sends and wrong tries",
    access: "platform",
    params: personParamsSchema,
  },
  signOutUser: {
    method: "post",
    path: "/platform/users/:personId/sign-out",
    summary: "End every session of a user",
    access: "platform",
    params: personParamsSchema,
    response: z.object({ endedSessionCount: z.int() }),
  },
  listDeletions: {
    method: "get",
    path: "/platform/deletions",
    summary: "List pending deletion requests, the most urgent first",
    access: "platform",
    response: createPageSchema(deletionSchema),
  },
  completeDeletion: {
    method: "post",
    path: "/platform/deletions/:personId/complete",
    summary: "Erase a person who requested deletion",
    access: "platform",
    params: personParamsSchema,
  },
  cancelDeletion: {
    method: "post",
    path: "/platform/deletions/:personId/cancel",
    summary: "Cancel a deletion request",
    access: "platform",
    params: personParamsSchema,
  },
});
