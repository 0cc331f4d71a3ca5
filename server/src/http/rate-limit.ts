import { RateLimiterPostgres } from "rate-limiter-flexible";

import type { OwnerDb } from "../db/connect";
import { HttpError, RATE_LIMITED } from "./errors";

export interface WindowUsage {
  count: number;
  retryAfterSeconds: number;
}

/** Counts events per key in a fixed window, across servers and outside any request's transaction. */
export interface RateCounter {
  incrementCount: (key: string) => Promise<WindowUsage>;
  getCount: (key: string) => Promise<WindowUsage>;
}

export type RateCounterFactory = (name: string, windowSeconds: number) => RateCounter;

export function assertWithinLimit({ count, retryAfterSeconds }: WindowUsage, limit: number): void {
  if (count > limit) throw new HttpError(RATE_LIMITED, retryAfterSeconds);
}

/** Returns a function that counts one request for its key, and answers 429 past `limit`. */
export function createRateLimiter(counter: RateCounter, limit: number) {
  return async (key: string) => assertWithinLimit(await counter.incrementCount(key), limit);
}

function getWindowUsage(
  result: { consumedPoints: number; msBeforeNext: number } | null,
): WindowUsage {
  return {
    count: result?.consumedPoints ?? 0,
    retryAfterSeconds: Math.ceil((result?.msBeforeNext ?? 0) / 1000),
  };
}

export function createRateCounterFactory(ownerDb: OwnerDb): RateCounterFactory {
  return (name, windowSeconds) => {
    const store = new RateLimiterPostgres({
      storeClient: ownerDb.$client,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      duration: windowSeconds,
      // Callers compare the count with their own limits.
      points: Number.MAX_SAFE_INTEGER,
    });
    return {
      incrementCount: async (key) => getWindowUsage(await store.penalty(key)),
      getCount: async (key) => getWindowUsage(await store.get(key)),
    };
  };
}
