import type { RequestListQuery } from "@waymark/contract/requests";

import { requestsApi } from "../api/requests.api";
import { usePagedRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useRequests = (query: RequestListQuery) =>
  usePagedRead(requestsApi.listRequests, { query });

export const useCreateRequest = () => useWrite(requestsApi.createRequest);

export const useCloseRequest = () => useWrite(requestsApi.closeRequest);
