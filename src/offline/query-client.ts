import { QueryClient } from "@tanstack/react-query";

export const READ_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export function isReadExpired(readAt: number): boolean {
  return Date.now() - readAt >= READ_LIFETIME_MS;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: READ_LIFETIME_MS,
      refetchOnReconnect: "always",
      refetchOnWindowFocus: "always",
      // The server's answer is final. A request that got no answer is tried once more.
      retry: (failureCount, error) => failureCount === 0 && error.status === undefined,
    },
    // A write fails at once instead of waiting for a connection and running unattended.
    mutations: { networkMode: "always" },
  },
});
