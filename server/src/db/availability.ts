import { unwrapQueryError } from "./errors";

/** Connection exception, refused login, deadlock, exhausted resources, shutdown or timeout. */
const TRANSIENT_SQLSTATE_CLASSES = ["08", "28", "40", "53", "57"];

const SOCKET_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
];

/** pg's own connection errors have a message and no code. */
const DRIVER_MESSAGE_PREFIXES = [
  "Client has encountered a connection error",
  "Connection terminated",
  "Query read timeout",
  "timeout exceeded when trying to connect",
];

/** True when the database could not serve a query that may succeed if it is sent again. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code, syscall, message } = Object(unwrapQueryError(error)) as Record<string, unknown>;
  return (
    syscall === "connect" ||
    SOCKET_ERROR_CODES.includes(String(code)) ||
    TRANSIENT_SQLSTATE_CLASSES.some((sqlStateClass) => String(code).startsWith(sqlStateClass)) ||
    DRIVER_MESSAGE_PREFIXES.some((prefix) => String(message).startsWith(prefix))
  );
}
