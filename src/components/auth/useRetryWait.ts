import type { SignInAttempt } from "../../hooks/auth.hooks";
import { useCountdown } from "../../hooks/useCountdown";

/** Seconds until the server accepts another try after a lock or a rate limit. */
export function useRetryWait({ error, submittedAt }: SignInAttempt): number {
  return useCountdown(submittedAt + (error?.retryAfterSeconds ?? 0) * 1000);
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
