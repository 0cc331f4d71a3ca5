import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import writeXlsxFile from "write-excel-file/universal";

/** Returns a function that writes `{ name: content }` to a new directory. An array is lines. */
export function setUpInputDirectories() {
  let rootDirectory;
  beforeAll(async () => {
    rootDirectory = await mkdtemp(path.join(tmpdir(), "waymark-import-"));
  });
  afterAll(() => rm(rootDirectory, { recursive: true }));

  return async function writeFiles(contentByName) {
    const directory = await mkdtemp(path.join(rootDirectory, "input-"));
    for (const [name, content] of Object.entries(contentByName)) {
      const filePath = path.join(directory, name);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, Array.isArray(content) ? content.join("\n") : content);
    }
    return directory;
  };
}

export const buildWorkbook = async (rowsOrSheets) =>
  Buffer.from(await writeXlsxFile(rowsOrSheets).toArrayBuffer());
