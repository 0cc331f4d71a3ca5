import { requireApiUrl } from "@waymark/contract/addresses";

import { REPOSITORY_ROOT, runExpo } from "../dev/expo-cli";
import { exitWithError } from "../server/src/operator-error";
import { readJson } from "./read-json";
import { assertShippable } from "./shipped-sources";

const OUTPUT_DIRECTORY = "dist/app";
const LOOPBACK_API_URL = "http://127.0.0.1:4000";

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

async function listBundleSources(bundlePath: string): Promise<string[]> {
  const { sources } = await readJson<{ sources: string[] }>(
    `${OUTPUT_DIRECTORY}/${bundlePath}.map`,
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
      `--output-dir=${OUTPUT_DIRECTORY}`,
      // Metro's cache keeps the API address of an earlier build.
      "--clear",
      "--source-maps",
    ],
    { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_DOTENV: "1" },
  );

  const { fileMetadata } = await readJson<ExportMetadata>(`${OUTPUT_DIRECTORY}/metadata.json`);
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    assertShippable(platform, await listBundleSources(bundle));
  }
  console.log(`Built ${OUTPUT_DIRECTORY} for the API at ${apiUrl}.`);
  if (apiUrl === LOOPBACK_API_URL)
    console.log("Set EXPO_PUBLIC_API_URL to build for a real server.");
}

buildApp().catch(exitWithError);
