import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import type { Page } from "@waymark/contract/common";
import type { Endpoint, RequestOf, ResponseOf } from "@waymark/contract/endpoint";

import type { ApiCall } from "../api/client";

export function buildReadOptions<E extends Endpoint>(call: ApiCall<E>, request: RequestOf<E>) {
  return queryOptions({ queryKey: [call.endpoint.path, request], queryFn: () => call(request) });
}

export function buildPagedReadOptions<E extends Endpoint>(
  call: ApiCall<E>,
  request: RequestOf<E> & { query: object },
) {
  return infiniteQueryOptions({
    queryKey: [call.endpoint.path, request, "paged"],
    queryFn: ({ pageParam }) =>
      call({ ...request, query: { ...request.query, cursor: pageParam ?? undefined } }) as Promise<
        ResponseOf<E> & Page<unknown>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
