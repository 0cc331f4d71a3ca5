import { readdirSync } from "node:fs";
import path from "node:path";

import type { Endpoint } from "@waymark/contract/endpoint";

const CONTRACT_DIRECTORY = path.join(__dirname, "../../contract/src");

function listModuleEndpoints(fileName: string): Endpoint[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The module's name is known only at run time.
  const exports = require(path.join(CONTRACT_DIRECTORY, fileName)) as Record<
    string,
    Record<string, Endpoint>
  >;
  return Object.entries(exports).flatMap(([name, group]) =>
    name.endsWith("Endpoints") ? Object.values(group) : [],
  );
}

/** Read from the contract's directory, so a new endpoint joins the sweep and the benchmark by itself. */
export const ENDPOINTS = readdirSync(CONTRACT_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".ts"))
  .flatMap(listModuleEndpoints);

export const SESSION_ENDPOINTS = ENDPOINTS.filter(({ access }) => typeof access !== "string");
export const PLATFORM_ENDPOINTS = ENDPOINTS.filter(({ access }) => access === "platform");

const SESSION_ENDING_PATHS = ["/auth/sign-out", "/account/deletion", "/account/sessions/:id"];

export const isSessionEnding = (endpoint: Endpoint) => SESSION_ENDING_PATHS.includes(endpoint.path);
