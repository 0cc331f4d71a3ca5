import { test as base, expect } from "@playwright/test";

import { startBackend } from "../../dev/backend";
import { dropDatabase, ensureDatabase, generateDatabaseName } from "../../dev/databases";
import { createDemoContext } from "../../dev/demo/context";
import { serveWebBuild } from "../../dev/web-build";
import { createLogger } from "../../server/src/logger";
import { AppDriver } from "./app-driver";

export { expect };

export const test = base.extend({
  /** The real server, on this test's own copy of the demo school. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  server: async ({}, provide) => {
    const databaseName = generateDatabaseName("e2e");
    await ensureDatabase(databaseName, process.env.TEMPLATE_DATABASE_NAME);
    const backend = await startBackend(databaseName, createLogger("error"));
    const site = await serveWebBuild(backend);
    await provide({
      ...backend,
      ...(await createDemoContext(backend.dependencies)),
      url: site.url,
    });
    await site.close();
    await backend.close();
    await dropDatabase(databaseName);
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** Fails the test on any page error, and on any request to a host other than the server. */
  app: async ({ page, server }, provide) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
    page.on("request", (request) => {
      if (/^(http|ws)/.test(request.url()) && new URL(request.url()).origin !== server.url) {
        problems.push(`Request to another host: ${request.url()}`);
      }
    });
    await provide(new AppDriver(page, server));
    expect(problems).toEqual([]);
  },
});
