import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { createRoutes } from "./features/routes";
import { createErrorHandler } from "./http/error-handler";
import { HttpError, HTTPS_REQUIRED, UNKNOWN_ROUTE } from "./http/errors";
import { logRequests } from "./http/request-log";
import { mountRoutes } from "./http/router";

/** The API serves only JSON: a browser may load nothing from it, and page-only headers are off. */
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

const refuseForwardedPlainHttp: RequestHandler = (request, _response, next) => {
  if (request.get("X-Forwarded-Proto") && !request.secure) throw new HttpError(HTTPS_REQUIRED);
  next();
};

export function createApp(dependencies: Dependencies): Express {
  const { TRUST_PROXY } = dependencies.settings;
  const app = express();
  app.set("trust proxy", TRUST_PROXY);
  app.disable("etag");
  app.disable("x-powered-by");
  app.use(logRequests(dependencies.logger));
  app.use(setSecurityHeaders);
  app.use(forbidCaching);
  if (TRUST_PROXY) app.use(refuseForwardedPlainHttp);
  mountRoutes(app, createRoutes(dependencies), dependencies);
  app.use(() => {
    throw new HttpError(UNKNOWN_ROUTE);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
