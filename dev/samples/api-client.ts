import { once } from "node:events";
import { type IncomingMessage, request as createRequest } from "node:http";
import { text as readText } from "node:stream/consumers";

import {
  buildPath,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from "@waymark/contract/endpoint";

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export const describeEndpoint = ({ method, path }: Endpoint) => `${method.toUpperCase()} ${path}`;

/** Uses `node:http` because `fetch` would add its own overhead to measured latencies. */
export function createApiClient(serverUrl: string, token = "") {
  async function sendRequest(endpoint: Endpoint, { params, query, body }: RequestParts) {
    const request = createRequest(
      `${serverUrl}${buildPath(endpoint, params)}?${new URLSearchParams(query).toString()}`,
      {
        method: endpoint.method,
        headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
      },
    );
    const [response] = (await once(request.end(JSON.stringify(body)), "response")) as [
      IncomingMessage,
    ];
    return { status: response.statusCode ?? 0, text: await readText(response) };
  }

  /** Rejects unless the call succeeds. */
  async function fetchText(endpoint: Endpoint, request: RequestParts): Promise<string> {
    const { status, text } = await sendRequest(endpoint, request);
    if (status >= 300) throw new Error(`${describeEndpoint(endpoint)} answered ${status}: ${text}`);
    return text;
  }

  async function callEndpoint<E extends Endpoint>(endpoint: E, request: RequestOf<E>) {
    return JSON.parse(
      (await fetchText(endpoint, request as RequestParts)) || "null",
    ) as ResponseOf<E>;
  }

  return { sendRequest, fetchText, callEndpoint };
}
