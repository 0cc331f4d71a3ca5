import { type Endpoint, getSuccessStatus } from "@waymark/contract/endpoint";
import { json, type RequestHandler, Router } from "express";

import type { Dependencies } from "../dependencies";
import { createScopeRunner, requirePlatformKey } from "./authorise";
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

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const { endpoint, handleRequest } of routes) {
    const middleware = listMiddleware(endpoint, dependencies.settings.PLATFORM_API_KEY);
    router[endpoint.method](endpoint.path, ...middleware, async (request, response) => {
      const now = dependencies.clock.getTime();
      const runInScope = createScopeRunner(dependencies, endpoint, request, now);
      const body = await handleRequest({ request, now, runInScope });
      response.status(getSuccessStatus(endpoint)).json(body);
    });
  }
  return router;
}
