import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import { REPOSITORY_ROOT } from "./expo-cli";
import { LOOPBACK } from "./stand-ins/stand-in";
import { waitUntil } from "./wait-until";

const SOURCE_ENTRIES = { server: "server/src/main.ts", admin: "server/src/admin/main.ts" };
/** Written by `npm run build:server`. */
export const BUILT_ENTRIES = { server: "dist/server/main.js", admin: "dist/server/admin.js" };

type Environment = Record<string, string>;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The child sees only `environment`, so no real setting of the caller's shell can reach it. */
function spawnEntry(entryPath: string, args: string[], environment: Environment) {
  const loaderArgs = entryPath.endsWith(".ts") ? ["--require", "tsx/cjs"] : [];
  const child = spawn(process.execPath, [...loaderArgs, entryPath, ...args], {
    cwd: REPOSITORY_ROOT,
    env: environment,
  });
  const exitCode = once(child, "close").then(() => child.exitCode);
  return { child, exitCode, stderr: text(child.stderr) };
}

/** Runs the production admin entry to its end. */
export async function runAdminCommand(
  environment: Environment,
  args: string[],
  entries = SOURCE_ENTRIES,
) {
  const { child, exitCode, stderr } = spawnEntry(entries.admin, args, environment);
  return { stdout: await text(child.stdout), stderr: await stderr, exitCode: await exitCode };
}

/** Starts the production server entry on loopback. Rejects with its message if it exits instead. */
export async function startServerProcess(environment: Environment, entries = SOURCE_ENTRIES) {
  const { child, exitCode, stderr } = spawnEntry(entries.server, [], {
    PORT: "0",
    ...environment,
  });
  const logLines: string[] = [];
  let port: number | undefined;
  createInterface(child.stdout).on("line", (line) => {
    logLines.push(line);
    port ??= (JSON.parse(line) as { port?: number }).port;
  });

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  try {
    await waitUntil("the server listens", () => port || !isRunning());
  } catch (error) {
    child.kill("SIGKILL");
    throw error;
  }
  if (!port) throw new Error(`The server exited with code ${await exitCode}: ${await stderr}`);

  return {
    url: `${environment.TLS_CERT_FILE ? "https" : "http"}://${LOOPBACK}:${port}`,
    logLines,
    isRunning,
    /** Resolves to the exit code. */
    stop: (signal: NodeJS.Signals = "SIGTERM") => {
      child.kill(signal);
      return exitCode;
    },
  };
}
