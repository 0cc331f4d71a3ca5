import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { createRoutes } from "./features/routes";
import { createErrorHandler } from "./http/error-handler";
import { HttpError, UNKNOWN_ROUTE } from "./http/errors";
import { logRequests } from "./http/request-log";
import { createRouter } from "./http/router";

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.disable("etag");
  app.disable("x-powered-by");
  app.use(logRequests(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(createRouter(createRoutes(dependencies), dependencies));
  app.use(() => {
    throw new HttpError(UNKNOWN_ROUTE);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
