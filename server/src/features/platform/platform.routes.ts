import type { Route } from "../../http/route";
import type { Dependencies } from "../../dependencies";

export function createPlatformRoutes(
  _dependencies: Pick<Dependencies, "ownerDb" | "hasher" | "clock">,
): Route[] {
  return [];
}
