import * as z from "zod";

import { withMessage } from "./validation";

export const ROLES = ["student", "parent", "teacher", "counsellor"] as const;
export const STAFF_ROLES = ["teacher", "counsellor"] as const;
export type Role = (typeof ROLES)[number];

export function isStaffRole(role: Role): role is (typeof STAFF_ROLES)[number] {
  return role === "teacher" || role === "counsellor";
}

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_DOCUMENT_LENGTH = 50_000;
const MAX_RECIPIENT_COUNT = 20;

/** In lower case, as PostgreSQL returns it, so that ids can be compared as strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const recipientIdsSchema = z.array(idSchema).min(1).max(MAX_RECIPIENT_COUNT);

/** A calendar date, `YYYY-MM-DD`. It has no time zone and is never converted to one. */
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });

/** The client may pick a new record's id, so that a repeated create stores one record. */
export const createFields = { id: idSchema.optional() };

/** The version that the edit started from. A different stored version answers 409. */
export const editFields = { version: z.int32().positive().optional() };

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes("\0"),
      withMessage({
        en: "This text contains a character that can't be saved.",
        tr: "Bu metinde kaydedilemeyen bir karakter var.",
      }),
    );
}

export const cursorQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A generated document that the app passes to the phone's share sheet. */
export const fileSchema = z.object({
  fileName: z.string(),
  mediaType: z.string(),
  base64: z.string(),
});
export type GeneratedFile = z.infer<typeof fileSchema>;

export const errorSchema = z.object({
  code: z.string(),
  reason: z.string(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
