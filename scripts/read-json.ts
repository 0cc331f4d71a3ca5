import { readFile } from "node:fs/promises";

export async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, "utf8")) as Content;
}
