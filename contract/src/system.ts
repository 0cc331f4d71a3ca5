import * as z from "zod";

import { defineEndpoints } from "./endpoint";

export const systemEndpoints = defineEndpoints({
  checkHealth: {
    method: "get",
    path: "/health",
    summary: "Check that the process is serving",
    access: "public",
  },
  getOpenApiDocument: {
    method: "get",
    path: "/openapi.json",
    summary: "Read this document",
    access: "public",
    response: z.object({ openapi: z.string() }),
  },
});
