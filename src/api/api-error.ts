import type { ErrorBody } from "@waymark/contract/common";

/** `message` is ready to show. `status` is undefined when the server gave no answer. */
export class ApiError extends Error {
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    { code, reason, retryAfterSeconds }: ErrorBody,
    readonly status?: number,
  ) {
    super(reason);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}
