import { once } from "node:events";
import { createServer } from "node:http";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import cors from "cors";
import express from "express";

import { schools } from "../server/src/db/schema/people";
import { JOBS } from "../server/src/features/jobs";
import { startListening } from "../server/src/http/listen";
import { startWorker } from "../server/src/jobs/worker";
import { createLogger } from "../server/src/logger";
import { exitWithError, OperatorError } from "../server/src/operator-error";
import { startBackend } from "./backend";
import { dropDatabase } from "./databases";
import { loadOccupations } from "./demo/careers";
import { CAST } from "./demo/cast";
import { loadDemo } from "./demo/load-demo";
import { createDevApi } from "./dev-api";
import { DEV_CLIENT_DIRECTORY, spawnExpo } from "./expo-cli";
import { LOOPBACK } from "./stand-ins/stand-in";

const DATABASE_NAME = "waymark_dev";
const PARENT_CHECK_INTERVAL_MS = 500;

const { values: flags } = parseArgs({
  options: {
    phone: { type: "boolean" },
    reset: { type: "boolean" },
    "api-port": { type: "string", default: "4000" },
    "app-port": { type: "string", default: "8081" },
  },
});

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!lanInterface) throw new OperatorError("--phone needs a network that the phone can join.");
  return lanInterface.address;
}

function printInstructions(host: string, apiUrl: string): void {
  const logins = Object.values(CAST).map(
    ({ privacyCode, role, displayName, description }) =>
      `  ${privacyCode}  ${role.padEnd(11)}${displayName.padEnd(14)}${description}`,
  );
  console.log(`
Test logins. One-time codes appear here and in the browser's dev panel.
${logins.join("\n")}

  Browser  http://localhost:${flags["app-port"]}
  API      ${apiUrl}
  Phone    ${flags.phone ? `open exp://${host}:${flags["app-port"]} in Expo Go` : "run `npm run dev -- --phone` to listen on your network"}
`);
}

function registerStopHandler(handleStop: () => void): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, handleStop);
  // A signal sent to npm alone ends its shell and never reaches this process.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) handleStop();
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

async function runDevelopment(): Promise<void> {
  if (flags.reset) await dropDatabase(DATABASE_NAME);
  const backend = await startBackend(DATABASE_NAME, createLogger("warn"));
  const { dependencies, inbox } = backend;
  if ((await dependencies.ownerDb.$count(schools)) === 0) await loadDemo(dependencies);
  const { OCCUPATIONS_PATH } = process.env;
  if (OCCUPATIONS_PATH) await loadOccupations(dependencies.ownerDb, OCCUPATIONS_PATH);
  inbox.on("message", ({ channel, to, text }) => console.log(`[${channel} to ${to}] ${text}`));

  const host = flags.phone ? findLanAddress() : LOOPBACK;
  const browserOrigins = ["localhost", LOOPBACK].map(
    (name) => `http://${name}:${flags["app-port"]}`,
  );
  const api = express().use(cors({ origin: browserOrigins, maxAge: 600 }), createDevApi(backend));
  const listener = await startListening(
    createServer(api),
    Number(flags["api-port"]),
    flags.phone ? "0.0.0.0" : LOOPBACK,
  );
  const worker = await startWorker(JOBS, dependencies);

  const apiUrl = `http://${host}:${listener.port}`;
  const metro = spawnExpo(
    DEV_CLIENT_DIRECTORY,
    ["start", "--port", flags["app-port"], flags.phone ? "--lan" : "--localhost"],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  );
  registerStopHandler(() => metro.kill());
  printInstructions(host, apiUrl);

  await once(metro, "exit");
  process.exitCode = metro.exitCode ?? 0;
  await Promise.all([listener.close(), worker.stop()]);
  await backend.close();
}

runDevelopment().catch(exitWithError);
