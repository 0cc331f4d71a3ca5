import type { Logger } from "pino";

import { createApp } from "./app";
import { assertDatabaseReady } from "./db/verify";
import { createDependencies } from "./dependencies";
import { JOBS } from "./features/jobs";
import { createHttpServer, readTlsIdentity } from "./http/create-server";
import { startListening } from "./http/listen";
import { createMessageClasses } from "./http/message-classes";
import { getLoadedCatalogue } from "./intake/occupations/catalogue-store";
import { startWorker } from "./jobs/worker";
import { createBufferedStdout, createLogger } from "./logger";
import { describeFailure, exitWithError, OperatorError } from "./operator-error";
import { readServerSettings } from "./settings";

/** Longer than the AI timeout, so that every request in flight can finish. */
const REQUEST_GRACE_MS = 25_000;
const SHUTDOWN_TIMEOUT_MS = 29_000;

/** The handlers stay registered, because npm repeats a signal that its child also received. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

function abortProcess(logger: Logger, reason: string, error?: unknown): never {
  logger.fatal({ err: error }, reason);
  process.exit(1);
}

async function runServer(): Promise<void> {
  const logger = createLogger("info", createBufferedStdout());
  // Node's own report would print the error's message, which can quote user data.
  process.on("uncaughtException", (error) => abortProcess(logger, "uncaught exception", error));

  const settings = readServerSettings(process.env);
  const tlsIdentity = await readTlsIdentity(settings);
  const dependencies = createDependencies(settings, logger);
  await assertDatabaseReady(dependencies);
  if (!(await getLoadedCatalogue(dependencies.ownerDb))) {
    logger.warn(
      "no occupation catalogue is loaded: run `npm run admin -- occupations import PATH`",
    );
  }

  const app = createApp(dependencies);
  const server = createHttpServer(app, tlsIdentity, createMessageClasses(app));
  const stopSignal = waitForStopSignal();
  const listener = await startListening(server, settings.PORT, settings.HOST).catch(
    (error: unknown) => {
      throw new OperatorError(`Can't listen on HOST and PORT: ${describeFailure(error)}`);
    },
  );
  const worker = await startWorker(JOBS, dependencies);
  logger.info({ host: settings.HOST, port: listener.port }, "listening");

  logger.info({ signal: await stopSignal }, "stopping");
  setTimeout(() => abortProcess(logger, "shutdown timed out"), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([listener.close(REQUEST_GRACE_MS), worker.stop()]);
  await dependencies.close();
}

runServer().catch(exitWithError);
