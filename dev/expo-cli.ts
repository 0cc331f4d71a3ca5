import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const REPOSITORY_ROOT = path.join(__dirname, "..");
export const DEV_CLIENT_DIRECTORY = path.join(__dirname, "client");

/** Expo's CLI then needs no account, network or terminal. */
const HEADLESS_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...HEADLESS_ENVIRONMENT, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

export async function runExpo(...parameters: Parameters<typeof spawnExpo>): Promise<void> {
  const [exitCode] = (await once(spawnExpo(...parameters), "exit")) as [number | null];
  if (exitCode !== 0)
    throw new Error(`expo ${parameters[1].join(" ")} exited with code ${exitCode}`);
}
