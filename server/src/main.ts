import { once } from "node:events";
import { createServer } from "node:http";

import { createApp } from "./app";
import { assertSecretMatches } from "./db/migrate";
import { createDependencies } from "./dependencies";
import { JOBS } from "./features/jobs";
import { startListening } from "./http/listen";
import { startWorker } from "./jobs/worker";
import { createLogger } from "./logger";
import { exitWithError } from "./operator-error";
import { readSettings } from "./settings";

/** Longer than the AI timeout, so that every request in flight can finish. */
const SHUTDOWN_GRACE_MS = 25_000;

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger("info");
  const dependencies = createDependencies(settings, logger);
  await assertSecretMatches(dependencies.ownerDb, dependencies.hasher);

  const worker = await startWorker(JOBS, dependencies);
  const listener = await startListening(
    createServer(createApp(dependencies)),
    settings.PORT,
    settings.HOST,
  );
  logger.info({ host: settings.HOST, port: listener.port }, "listening");

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await Promise.all([listener.close(SHUTDOWN_GRACE_MS), worker.stop()]);
  await dependencies.close();
}

runServer().catch(exitWithError);
