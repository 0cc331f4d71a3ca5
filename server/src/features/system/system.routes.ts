import type { Endpoint } from "@waymark/contract/endpoint";
import { systemEndpoints } from "@waymark/contract/system";

import { buildOpenApiDocument } from "../../http/openapi";
import { definePublicRoute, type Route } from "../../http/route";

export function createSystemRoutes(featureEndpoints: Endpoint[]): Route[] {
  const openApiDocument = buildOpenApiDocument([
    ...Object.values(systemEndpoints),
    ...featureEndpoints,
  ]);
  return [
    definePublicRoute(systemEndpoints.checkHealth, () => undefined),
    definePublicRoute(systemEndpoints.getOpenApiDocument, () => openApiDocument),
  ];
}
