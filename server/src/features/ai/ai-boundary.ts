import type { Logger } from "pino";

import type { RateCounterFactory } from "../../http/rate-limit";
import type { AiClient } from "../../outbound/ai";

export type AiBoundary = ReturnType<typeof createAiBoundary>;

export function createAiBoundary(
  _ai: AiClient | undefined,
  _createRateCounter: RateCounterFactory,
  _logger: Logger,
) {
  return {};
}
