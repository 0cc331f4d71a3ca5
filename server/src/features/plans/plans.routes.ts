import type { Route } from "../../http/route";
import type { AiBoundary } from "../ai/ai-boundary";

export function createPlanRoutes(_aiBoundary: AiBoundary): Route[] {
  return [];
}
