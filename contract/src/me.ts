import * as z from "zod";

import { CHANNELS } from "./auth";
import { dateSchema, idSchema, ROLES, timestampSchema } from "./common";
import { defineEndpoints } from "./endpoint";
import { localeSchema } from "./locale";

export const DELETION_STATUSES = ["none", "pending", "done"] as const;

const badgeCountsSchema = z.object({
  openTasks: z.int(),
  unreadAlerts: z.int(),
  openSurveys: z.int(),
});
export type BadgeCounts = z.infer<typeof badgeCountsSchema>;

const meSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  role: z.enum(ROLES),
  displayName: z.string(),
  contactChannel: z.enum(CHANNELS),
  locale: localeSchema,
  biometricEnabled: z.boolean(),
  deletionStatus: z.enum(DELETION_STATUSES),
  createdAt: timestampSchema,
  /** A student's home class. */
  className: z.string().nullable(),
  school: z.object({
    name: z.string(),
    timeZone: z.string(),
    today: dateSchema,
    gradeScale: z.number(),
    passMarkPercent: z.number(),
    urgentHelp: z.string().nullable(),
  }),
  badges: badgeCountsSchema,
});
export type Me = z.infer<typeof meSchema>;

export const meEndpoints = defineEndpoints({
  getMe: {
    method: "get",
    path: "/me",
    summary: "Read the signed-in user",
    access: ROLES,
    response: meSchema,
  },
  updateMe: {
    method: "patch",
    path: "/me",
    summary: "Change the user's language, or this device's biometric setting",
    access: ROLES,
    body: meSchema.pick({ locale: true, biometricEnabled: true }).partial(),
    response: meSchema,
  },
});
