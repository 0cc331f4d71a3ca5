import { availableParallelism } from "node:os";
import path from "node:path";

import express from "express";

import type { Backend } from "./backend";
import { createDevApi } from "./dev-api";
import { DEV_CLIENT_DIRECTORY, REPOSITORY_ROOT, runExpo } from "./expo-cli";
import { serveOnLoopback, type StandIn } from "./stand-ins/stand-in";

const WEB_BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, ".cache", "web");

/** Relative, so that one build works against a server on any port. */
export const API_PATH = "/api";

/** Bundles the dev entry for browser tests, screenshots and benchmarks. */
export function exportWebBuild(): Promise<void> {
  // On two cores Metro would start one worker, and minifying would take a third of its time.
  const speedArguments = ["--no-minify", "--max-workers", String(availableParallelism())];
  return runExpo(
    DEV_CLIENT_DIRECTORY,
    ["export", "--platform", "web", "--output-dir", WEB_BUILD_DIRECTORY, ...speedArguments],
    { EXPO_PUBLIC_API_URL: API_PATH },
  );
}

export function serveWebBuild(backend: Backend): Promise<StandIn> {
  return serveOnLoopback(
    express()
      .use(API_PATH, createDevApi(backend))
      .use(express.static(WEB_BUILD_DIRECTORY))
      .use((_request, response) => response.sendFile("index.html", { root: WEB_BUILD_DIRECTORY })),
  );
}
