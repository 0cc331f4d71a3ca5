import { useSyncExternalStore } from "react";

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, 500);
  return () => clearInterval(timer);
}

/** Whole seconds left until `endTime`, in epoch milliseconds. Zero once it has passed. */
export function useCountdown(endTime: number): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((endTime - Date.now()) / 1000)),
  );
}
