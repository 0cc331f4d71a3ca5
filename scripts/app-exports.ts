import { readJson } from "./read-json";

export const APP_OUTPUT_DIRECTORY = "dist/app";

/** Paths are relative to `APP_OUTPUT_DIRECTORY`. */
interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

export async function readAppExports() {
  const { fileMetadata } = await readJson<ExportMetadata>(`${APP_OUTPUT_DIRECTORY}/metadata.json`);
  return Object.entries(fileMetadata).map(([platform, files]) => ({ platform, ...files }));
}
