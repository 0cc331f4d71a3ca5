import { OpenApiGeneratorV31, OpenAPIRegistry } from "@asteasolutions/zod-to-openapi";
import { errorSchema } from "@waymark/contract/common";
import { type Endpoint, getSuccessStatus } from "@waymark/contract/endpoint";
import type * as z from "zod";

const describeJson = (schema: z.ZodType) => ({ content: { "application/json": { schema } } });

function describeAccess(access: Endpoint["access"]) {
  if (access === "public") return { security: [] };
  if (access === "platform") return { security: [{ platformKey: [] }] };
  return { security: [{ session: [] }], description: `Roles: ${access.join(", ")}.` };
}

export function buildOpenApiDocument(endpoints: Endpoint[]) {
  const registry = new OpenAPIRegistry();
  for (const name of ["session", "platformKey"]) {
    registry.registerComponent("securitySchemes", name, { type: "http", scheme: "bearer" });
  }
  for (const endpoint of endpoints) {
    const { method, path, summary, access, params, query, body, response } = endpoint;
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, "{$1}"),
      summary,
      ...describeAccess(access),
      request: { params, query, body: body && describeJson(body) },
      responses: {
        [getSuccessStatus(endpoint)]: {
          description: "Success",
          ...(response && describeJson(response)),
        },
        default: { description: "A refusal or a failure", ...describeJson(errorSchema) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Waymark API", version: "1.0.0" },
  });
}
