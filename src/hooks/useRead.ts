import { type InfiniteData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { Page } from "@waymark/contract/common";
import type { Endpoint, RequestOf, ResponseOf } from "@waymark/contract/endpoint";
import { useIsFocused } from "expo-router";

import type { ApiError } from "../api/api-error";
import type { ApiCall } from "../api/client";
import { probeNetwork, waitForRefetch } from "../offline/network";
import { isReadExpired, queryClient } from "../offline/query-client";
import { buildPagedReadOptions, buildReadOptions } from "./read-options";

/** The state of a screen's one request. `ReadScreen` and `ListScreen` render every case of it. */
export interface Read<Data> {
  data: Data | undefined;
  error: ApiError | null;
  readAt: number;
  refreshData: () => Promise<void>;
  loadNextPage?: () => void;
}

/** Refetches the focused screen and the tab badges. */
function refreshData(): Promise<void> {
  probeNetwork();
  return waitForRefetch(queryClient.refetchQueries({ type: "active" }));
}

export function toRead<Data>({
  data,
  error,
  dataUpdatedAt,
}: {
  data: Data | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
}): Read<Data> {
  return {
    data: isReadExpired(dataUpdatedAt) ? undefined : data,
    error,
    readAt: dataUpdatedAt,
    refreshData,
  };
}

// Only the focused screen subscribes. The others refetch, if stale, when the user returns to them.

export function useRead<E extends Endpoint>(
  call: ApiCall<E>,
  request: RequestOf<E>,
): Read<ResponseOf<E>> {
  return toRead(useQuery({ ...buildReadOptions(call, request), subscribed: useIsFocused() }));
}

function mergePages<Response extends Page<unknown>>({ pages }: InfiniteData<Response>): Response {
  return { ...(pages[0] as Response), items: pages.flatMap((page) => page.items) };
}

/** Like `useRead`, with the items of every loaded page in `data.items`. */
export function usePagedRead<E extends Endpoint>(
  call: ApiCall<E>,
  request: RequestOf<E> & { query: object },
): Read<ResponseOf<E>> {
  const query = useInfiniteQuery({
    ...buildPagedReadOptions(call, request),
    select: mergePages,
    subscribed: useIsFocused(),
  });
  const loadNextPage = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return { ...toRead<ResponseOf<E>>(query), loadNextPage };
}
