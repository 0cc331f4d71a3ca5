import type * as z from "zod";

import type { Role } from "./common";

export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** An Express path, such as `/students/:id/risk`. */
  path: string;
  summary: string;
  /** Anyone, the web platform's API key, or a session with one of these roles. */
  access: "public" | "platform" | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Overrides the server's default body limit. */
  maxBodyBytes?: number;
  /** An endpoint without a response answers 204. */
  response?: z.ZodType;
  status?: 201;
}

type RequestPart = "params" | "query" | "body";

/** What a client sends: the parts that the endpoint declares, before parsing. */
export type RequestOf<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler receives: the same parts, after parsing. */
export type ParsedRequestOf<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : void;

/** Keeps each declaration's literal type, from which requests and responses are inferred. */
export function defineEndpoints<const Group extends Record<string, Endpoint>>(group: Group): Group {
  return group;
}

export function getSuccessStatus(endpoint: Endpoint): number {
  return endpoint.status ?? (endpoint.response ? 200 : 204);
}

export function buildPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
}
