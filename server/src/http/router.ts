import { type Endpoint, getSuccessStatus } from "@waymark/contract/endpoint";
import { type Express, json, type RequestHandler } from "express";

import type { Dependencies } from "../dependencies";
import { createScopeOpener, requirePlatformKey } from "./authorise";
import type { Route } from "./route";

/** Fits the longest document even when every character is sent as a JSON escape. */
const DEFAULT_MAX_BODY_BYTES = 512 * 1024;

function listMiddleware(endpoint: Endpoint, platformApiKey: string | undefined): RequestHandler[] {
  const middleware: RequestHandler[] = [];
  if (endpoint.access === "platform") middleware.push(requirePlatformKey(platformApiKey));
  if (endpoint.body)
    middleware.push(json({ limit: endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));
  return middleware;
}

export function mountRoutes(app: Express, routes: Route[], dependencies: Dependencies): void {
  for (const { endpoint, handleRequest } of routes) {
    const middleware = listMiddleware(endpoint, dependencies.settings.PLATFORM_API_KEY);
    app[endpoint.method](endpoint.path, ...middleware, async (request, response) => {
      const now = dependencies.clock.getTime();
      const openScope = createScopeOpener(dependencies, endpoint, request, now);
      const body = await handleRequest({ request, now, openScope });
      // `response.json` would parse its own Content-Type header and copy the body once more.
      response.statusCode = getSuccessStatus(endpoint);
      if (!endpoint.response) return void response.end();
      response.setHeader("Content-Type", "application/json; charset=utf-8");
      response.end(JSON.stringify(body));
    });
  }
}
