import { isLoopbackHost } from "@waymark/contract/addresses";
import * as z from "zod";

import {
  databaseUrlSchema,
  httpUrlSchema,
  smtpUrlSchema,
  trustProxySchema,
} from "./network-settings";
import { OperatorError } from "./operator-error";

type Environment = Record<string, string | undefined>;

const secretSchema = z
  .string("must be set. Generate one with `openssl rand -hex 32`")
  .min(32, "must have at least 32 characters. Generate one with `openssl rand -hex 32`");

const reportAt = (name: string, error: string) => ({ path: [name], error });

const settingsSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    APP_SECRET: secretSchema,
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce
      .number("must be a whole number from 0 to 65535")
      .int()
      .min(0)
      .max(65_535)
      .default(4000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: trustProxySchema.default(0),
    SMTP_URL: smtpUrlSchema.optional(),
    MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
    SMS_GATEWAY_URL: httpUrlSchema.optional(),
    SMS_FROM: z.string().default("Waymark"),
    AI_SERVICE_URL: httpUrlSchema.optional(),
    AI_SERVICE_KEY: z.string().optional(),
    PLATFORM_API_KEY: secretSchema
      .regex(/^[!-~]+$/, "must be printable ASCII with no spaces")
      .optional(),
    NODE_TLS_REJECT_UNAUTHORIZED: z
      .literal("1", "must not be set, because it turns off certificate checks")
      .optional(),
  })
  .refine(
    ({ PLATFORM_API_KEY, APP_SECRET }) => PLATFORM_API_KEY !== APP_SECRET,
    reportAt("PLATFORM_API_KEY", "must differ from APP_SECRET"),
  );

const serverSettingsSchema = settingsSchema
  .refine(
    ({ SMTP_URL }) => SMTP_URL,
    reportAt("SMTP_URL", "must be set, because sign-in codes and deletion notices go by e-mail"),
  )
  .refine(
    ({ MAIL_FROM }) => MAIL_FROM,
    reportAt("MAIL_FROM", "must be set to the sender's address"),
  )
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE }) => Boolean(TLS_CERT_FILE) === Boolean(TLS_KEY_FILE),
    reportAt("TLS_CERT_FILE", "must be set together with TLS_KEY_FILE"),
  )
  .refine(
    ({ HOST, TLS_CERT_FILE, TRUST_PROXY }) => isLoopbackHost(HOST) || TLS_CERT_FILE || TRUST_PROXY,
    reportAt(
      "HOST",
      "is not loopback, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy",
    ),
  );

export type Settings = z.infer<typeof settingsSchema>;

function parseEnvironment(schema: typeof settingsSchema, environment: Environment): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new OperatorError(problems.join("\n"));
}

/** The settings of an admin command, which needs no mail server and does not listen. */
export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readServerSettings(environment: Environment): Settings {
  return parseEnvironment(serverSettingsSchema, environment);
}
