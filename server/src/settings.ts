import * as z from "zod";

import { OperatorError } from "./operator-error";

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "must be an http(s):// address" });

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  APP_SECRET: z.string("must be set").min(32, "must have at least 32 characters"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp(s):// address" }).optional(),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  SMS_FROM: z.string().default("Waymark"),
  AI_SERVICE_URL: httpUrlSchema.optional(),
  AI_SERVICE_KEY: z.string().optional(),
  PLATFORM_API_KEY: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new OperatorError(problems.join("\n"));
}
