import { errorSchema } from "@waymark/contract/common";
import {
  buildPath,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from "@waymark/contract/endpoint";
import axios, { isAxiosError } from "axios";

import { getLocale, i18n } from "../i18n/i18n";
import { ApiError } from "./api-error";

/** Longer than the server's 20-second wait for the AI. */
const REQUEST_TIMEOUT_MS = 30_000;

/** The client reports through these callbacks, so that it depends on no store. */
interface ClientConfig {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthorised: () => void;
  onUnreachable: () => void;
}

let config: ClientConfig;

export function configureClient(clientConfig: ClientConfig): void {
  config = clientConfig;
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  const body = errorSchema.safeParse(response?.data).data;
  // A reply without our error body came from a proxy or a captive portal, not from our server.
  return body
    ? new ApiError(body, response?.status)
    : new ApiError({ code: "no_connection", reason: i18n.t("common.noConnection") });
}

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

async function callEndpoint(
  endpoint: Endpoint,
  { params, query, body }: RequestParts,
): Promise<unknown> {
  const token = endpoint.access === "public" ? undefined : config.getToken();
  const isSessionCurrent = () => token === config.getToken();

  const response = await axios
    .request<unknown>({
      baseURL: config.apiUrl,
      method: endpoint.method,
      url: buildPath(endpoint, params),
      params: query,
      data: body,
      timeout: REQUEST_TIMEOUT_MS,
      headers: { "Accept-Language": getLocale(), Authorization: token && `Bearer ${token}` },
    })
    .catch((error: unknown) => {
      const apiError = toApiError(error);
      if (apiError.status === undefined) config.onUnreachable();
      if (apiError.status === 401 && token && isSessionCurrent()) config.onUnauthorised();
      throw apiError;
    });

  // A reply that outlives its session must reach neither the screen nor the cache.
  if (token && !isSessionCurrent()) {
    throw new ApiError({ code: "unauthenticated", reason: i18n.t("auth.sessionEnded") }, 401);
  }
  return response.data;
}

export interface ApiCall<E extends Endpoint> {
  (request: RequestOf<E>): Promise<ResponseOf<E>>;
  endpoint: E;
}

export function bindEndpoints<Group extends Record<string, Endpoint>>(group: Group) {
  const entries = Object.entries(group).map(([name, endpoint]) => [
    name,
    Object.assign((request: RequestParts) => callEndpoint(endpoint, request), { endpoint }),
  ]);
  return Object.fromEntries(entries) as { [Name in keyof Group]: ApiCall<Group[Name]> };
}
