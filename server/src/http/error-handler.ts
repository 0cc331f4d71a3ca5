import type { ErrorBody } from "@waymark/contract/common";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { isDatabaseUnavailable } from "../db/availability";
import { findDatabaseError } from "../db/errors";
import { InvalidSessionError } from "../db/scope";
import {
  ACCESS_DENIED,
  BODY_TOO_LARGE,
  type ErrorDefinition,
  HttpError,
  INTERNAL_ERROR,
  INVALID_VALUE,
  MALFORMED_REQUEST,
  SERVICE_UNAVAILABLE,
  UNAUTHENTICATED,
} from "./errors";
import { getRequestLocale } from "./request";
import { REQUEST_ID_HEADER } from "./request-log";

const SQLSTATE_INSUFFICIENT_PRIVILEGE = "42501";
const SQLSTATE_FOREIGN_KEY_VIOLATION = "23503";
const SQLSTATE_CLASS_DATA_EXCEPTION = "22";

export function classifyError(error: unknown): ErrorDefinition {
  if (error instanceof HttpError) return error.definition;
  if (error instanceof InvalidSessionError) return UNAUTHENTICATED;
  if (isDatabaseUnavailable(error)) return SERVICE_UNAVAILABLE;

  const sqlState = findDatabaseError(error)?.code;
  if (sqlState === SQLSTATE_INSUFFICIENT_PRIVILEGE) return ACCESS_DENIED;
  if (sqlState === SQLSTATE_FOREIGN_KEY_VIOLATION) return ACCESS_DENIED;
  if (sqlState?.startsWith(SQLSTATE_CLASS_DATA_EXCEPTION)) return INVALID_VALUE;

  // Express's router and body parser mark client errors with a status.
  const { status } = Object(error) as { status?: number };
  if (status === 413) return BODY_TOO_LARGE;
  return status === 400 || status === 415 ? MALFORMED_REQUEST : INTERNAL_ERROR;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, reason } = classifyError(error);
    if (status >= 500 && !(error instanceof HttpError)) {
      logger.error(
        { err: error, code, requestId: response.get(REQUEST_ID_HEADER) },
        "request failed",
      );
    }

    const retryAfterSeconds = error instanceof HttpError ? error.retryAfterSeconds : undefined;
    if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
    const body: ErrorBody = { code, reason: reason[getRequestLocale(request)], retryAfterSeconds };
    response.status(status).json(body);
  };
}
