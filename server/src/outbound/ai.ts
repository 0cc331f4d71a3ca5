import type { AiPayload } from "@waymark/contract/ai";
import type { Locale } from "@waymark/contract/locale";
import axios from "axios";

const AI_TIMEOUT_MS = 20_000;
const MAX_REPLY_BYTES = 256 * 1024;

export type AiPath = "/plans/suggestions" | "/seating/suggest";

export interface AiClient {
  /** Resolves to the service's reply, which is untrusted and unchecked. */
  postPayload: (path: AiPath, payload: AiPayload, locale: Locale) => Promise<unknown>;
}

export function createAiClient(
  serviceUrl: string,
  serviceKey: string | undefined,
  timeoutMs = AI_TIMEOUT_MS,
): AiClient {
  const service = axios.create({
    baseURL: serviceUrl,
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
    headers: serviceKey ? { Authorization: `Bearer ${serviceKey}` } : {},
  });
  return {
    postPayload: async (path, payload, locale) => {
      const reply = await service.post<unknown>(path, payload, {
        headers: { "Accept-Language": locale },
        // Unlike axios's `timeout`, the signal also ends a reply that arrives byte by byte.
        signal: AbortSignal.timeout(timeoutMs),
      });
      return reply.data;
    },
  };
}
