import type { Route } from "../../http/route";
import type { RateCounterFactory } from "../../http/rate-limit";
import type { AiBoundary } from "../ai/ai-boundary";

export function createSeatingRoutes(
  _aiBoundary: AiBoundary,
  _createRateCounter: RateCounterFactory,
): Route[] {
  return [];
}
