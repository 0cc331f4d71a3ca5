import { queryClient } from "./query-client";
import { loadReads, removeRead, saveRead } from "./read-cache";

export async function restoreQueries(): Promise<void> {
  for (const { queryKey, data, readAt } of await loadReads()) {
    queryClient.setQueryData(queryKey, data, { updatedAt: readAt });
  }
  // A write may have outdated a stored read, so each one is refetched when it is next shown.
  await queryClient.invalidateQueries({ refetchType: "none" });
}

/** Stores each successful read and evicts each refused one. Returns the unsubscribe function. */
export function persistQueries(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { action, query } = event;
    if (action.type === "success" && !action.manual) {
      void saveRead(query.queryHash, {
        queryKey: query.queryKey as unknown[],
        data: query.state.data,
        readAt: query.state.dataUpdatedAt,
      });
    }
    if (action.type === "error" && (action.error as { status?: number }).status === 403) {
      query.setState({ data: undefined });
      void removeRead(query.queryHash);
    }
  });
}
