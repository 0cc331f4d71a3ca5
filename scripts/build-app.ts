import { requireApiUrl } from "@waymark/contract/addresses";

import { REPOSITORY_ROOT, runExpo } from "../dev/expo-cli";
import { exitWithError } from "../server/src/operator-error";
import { APP_OUTPUT_DIRECTORY, readAppExports } from "./app-exports";
import { readJson } from "./read-json";
import { assertShippable } from "./shipped-sources";

const LOOPBACK_API_URL = "http://127.0.0.1:4000";

async function listBundleSources(bundlePath: string): Promise<string[]> {
  const { sources } = await readJson<{ sources: string[] }>(
    `${APP_OUTPUT_DIRECTORY}/${bundlePath}.map`,
  );
  const sourcePaths = sources.map((source) => source.replace(/^\//, ""));
  if (!sourcePaths.includes("index.tsx")) {
    throw new Error(`The paths in ${bundlePath}.map are not relative to the repository.`);
  }
  return sourcePaths;
}

async function buildApp(): Promise<void> {
  const apiUrl = requireApiUrl(process.env.EXPO_PUBLIC_API_URL || LOOPBACK_API_URL);
  await runExpo(
    REPOSITORY_ROOT,
    [
      "export",
      "--platform=ios",
      "--platform=android",
      `--output-dir=${APP_OUTPUT_DIRECTORY}`,
      // Metro's cache keeps the API address of an earlier build.
      "--clear",
      "--source-maps",
    ],
    {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_DOTENV: "1",
      // Omits the 1 MB icon font of expo-router's native tabs, which the app does not use.
      EXPO_ROUTER_DISABLE_NATIVE_TABS_MD: "1",
    },
  );

  for (const { platform, bundle } of await readAppExports()) {
    assertShippable(platform, await listBundleSources(bundle));
  }
  console.log(`Built ${APP_OUTPUT_DIRECTORY} for the API at ${apiUrl}.`);
  if (apiUrl === LOOPBACK_API_URL)
    console.log("Set EXPO_PUBLIC_API_URL to build for a real server.");
}

buildApp().catch(exitWithError);
