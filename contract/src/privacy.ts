import * as z from "zod";

import {
  createPageSchema,
  dateSchema,
  fileSchema,
  idParamsSchema,
  idSchema,
  ROLES,
  timestampSchema,
} from "./common";
import { defineEndpoints } from "./endpoint";

export const DELETION_DEADLINE_DAYS = 30;
export const AUDIT_RETENTION_DAYS = 400;

const deviceSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  biometricEnabled: z.boolean(),
  createdAt: timestampSchema,
  /** True for the session that made the request. */
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const privacyEndpoints = defineEndpoints({
  listDevices: {
    method: "get",
    path: "/account/sessions",
    summary: "List the user's signed-in devices, newest first, in one page",
    access: ROLES,
    response: createPageSchema(deviceSchema),
  },
  signOutDevice: {
    method: "delete",
    path: "/account/sessions/:id",
    summary: "Sign one of the user's devices out",
    access: ROLES,
    params: idParamsSchema,
  },
  exportData: {
    method: "get",
    path: "/account/export",
    summary: "Make a JSON file of all that the user can see about themselves",
    access: ROLES,
    response: fileSchema,
  },
  requestDeletion: {
    method: "post",
    path: "/account/deletion",
    summary: "Request deletion, sign out everywhere and notify the school",
    access: ROLES,
    response: z.object({ deletionStatus: z.literal("pending"), dueDate: dateSchema }),
  },
});
