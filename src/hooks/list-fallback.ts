import type { InfiniteData } from "@tanstack/react-query";
import type { Page } from "@waymark/contract/common";
import type { Endpoint } from "@waymark/contract/endpoint";

import { isReadExpired, queryClient } from "../offline/query-client";
import type { Read } from "./useRead";

/**
 * Serves the record `id` from a cached list until `read` has data, so that a row opens at once,
 * and offline. `listEndpoint` must be a paged list whose items are whole records.
 */
export function addListFallback<Item extends { id: string }>(
  read: Read<Item>,
  listEndpoint: Endpoint,
  id: string,
): Read<Item> {
  if (read.data || read.error?.status === 403) return read;

  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: [listEndpoint.path] })) {
    const list = state.data as InfiniteData<Page<Item>> | undefined;
    const record = list?.pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (record && !isReadExpired(state.dataUpdatedAt))
      return { ...read, data: record, readAt: state.dataUpdatedAt };
  }
  return read;
}
