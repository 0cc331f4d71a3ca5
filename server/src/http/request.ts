import type { Endpoint, ParsedRequestOf } from "@waymark/contract/endpoint";
import { DEFAULT_LOCALE, type Locale, LOCALES } from "@waymark/contract/locale";
import { createErrorMap } from "@waymark/contract/validation";
import type { Request } from "express";
import type * as z from "zod";

import { HttpError, INVALID_VALUE, UNAUTHENTICATED } from "./errors";

export function getRequestLocale(request: Request): Locale {
  return (request.acceptsLanguages(...LOCALES) as Locale | false) || DEFAULT_LOCALE;
}

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new HttpError(UNAUTHENTICATED);
  return token;
}

/** A rule's own message stands alone. A generic one needs the field's name. */
function formatIssue({ code, path, message }: z.core.$ZodIssue): string {
  return code === "custom" || path.length === 0 ? message : `${path.join(".")}: ${message}`;
}

function parsePart(schema: z.ZodType | undefined, value: unknown, locale: Locale): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value, { error: createErrorMap(locale) });
  if (result.success) return result.data;
  const reason = result.error.issues.slice(0, 3).map(formatIssue).join(" ");
  throw new HttpError({ ...INVALID_VALUE, reason: { ...INVALID_VALUE.reason, [locale]: reason } });
}

export function parseRequest<E extends Endpoint>(endpoint: E, request: Request) {
  const locale = getRequestLocale(request);
  return {
    locale,
    params: parsePart(endpoint.params, request.params, locale),
    query: endpoint.query && parsePart(endpoint.query, request.query, locale),
    body: parsePart(endpoint.body, request.body ?? {}, locale),
  } as ParsedRequestOf<E> & { locale: Locale };
}
