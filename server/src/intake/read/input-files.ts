import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";

import { openPromise } from "yauzl";

import { createFileError } from "../problems";
import { listZipEntries } from "./zip";

const MAX_FILE_COUNT = 1_000;
const MAX_TOTAL_MEGABYTES = 500;

export interface InputFile {
  /** The path relative to the directory or zip, with forward slashes. */
  name: string;
  byteCount: number;
  /** May be called more than once. */
  readBytes: () => AsyncIterable<Uint8Array>;
}

/** What operating systems and Office leave beside real files. */
function isSystemFile(name: string): boolean {
  return /(^|\/)(\.[^./]|~\$|__MACOSX\/|thumbs\.db$|desktop\.ini$)/i.test(name);
}

function createDiskFile(filePath: string, name: string, byteCount: number): InputFile {
  return { name, byteCount, readBytes: () => createReadStream(filePath) };
}

async function listDirectory(directory: string): Promise<InputFile[]> {
  const names = (await readdir(directory, { recursive: true }))
    .map((name) => name.replaceAll(path.sep, "/"))
    .filter((name) => !isSystemFile(name));
  if (names.length > MAX_FILE_COUNT) {
    throw createFileError(directory, `it holds more than the limit of ${MAX_FILE_COUNT} files`);
  }
  const files: InputFile[] = [];
  for (const name of names) {
    const filePath = path.join(directory, name);
    const stats = await stat(filePath);
    if (stats.isFile()) files.push(createDiskFile(filePath, name, stats.size));
  }
  return files;
}

async function listFiles(inputPath: string): Promise<InputFile[]> {
  const stats = await stat(inputPath).catch((error: NodeJS.ErrnoException) => {
    throw error.code === "ENOENT" ? createFileError(inputPath, "no such file or directory") : error;
  });
  if (stats.isDirectory()) return listDirectory(inputPath);

  const name = path.basename(inputPath);
  if (getExtension(name) !== ".zip") return [createDiskFile(inputPath, name, stats.size)];
  const entries = await listZipEntries(name, () => openPromise(inputPath), {
    maxFileCount: MAX_FILE_COUNT,
    maxMegabytes: MAX_TOTAL_MEGABYTES,
  });
  return entries.filter((entry) => !isSystemFile(entry.name));
}

/** In lower case, with its dot. */
export function getExtension(fileName: string): string {
  return path.extname(fileName).toLowerCase();
}

/** Lists one file, or every file at any depth of a directory or a zip, sorted by name. */
export async function listInputFiles(inputPath: string): Promise<InputFile[]> {
  const files = await listFiles(inputPath);
  if (files.reduce((sum, file) => sum + file.byteCount, 0) > MAX_TOTAL_MEGABYTES * 1e6) {
    throw createFileError(
      inputPath,
      `it is too large: the limit is ${MAX_TOTAL_MEGABYTES} MB. Import it in parts`,
    );
  }
  return files.sort((first, second) => first.name.localeCompare(second.name, "en"));
}
