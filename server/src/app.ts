import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { createRoutes } from "./features/routes";
import { createErrorHandler } from "./http/error-handler";
import { HttpError, HTTPS_REQUIRED, UNKNOWN_ROUTE } from "./http/errors";
import { logRequests } from "./http/request-log";
import { createRouter } from "./http/router";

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
  app.use(helmet());
  app.use(forbidCaching);
  if (TRUST_PROXY) app.use(refuseForwardedPlainHttp);
  app.use(createRouter(createRoutes(dependencies), dependencies));
  app.use(() => {
    throw new HttpError(UNKNOWN_ROUTE);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
