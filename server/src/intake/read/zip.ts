import type { ZipFile } from "yauzl";

import { createFileError, ImportError } from "../problems";

type ZipOpener = () => Promise<ZipFile>;

interface ZipLimits {
  maxFileCount: number;
  /** Of the unpacked files together. */
  maxMegabytes: number;
}

function toImportError(zipName: string, error: unknown): ImportError {
  if (error instanceof ImportError) return error;
  return createFileError(
    zipName,
    `it is damaged, has a password or is in another format (${(error as Error).message}). Export it again`,
  );
}

async function* readEntry(
  zipName: string,
  openZip: ZipOpener,
  entryName: string,
): AsyncIterable<Uint8Array> {
  try {
    const zip = await openZip();
    for await (const entry of zip.eachEntry()) {
      if (entry.fileName !== entryName) continue;
      yield* await zip.openReadStreamPromise(entry);
      return;
    }
  } catch (error) {
    throw toImportError(zipName, error);
  }
}

/**
 * Checks the limits against the declared sizes, so nothing is unpacked to refuse a zip. yauzl
 * fails the read of an entry that exceeds its declared size.
 */
export async function listZipEntries(
  zipName: string,
  openZip: ZipOpener,
  { maxFileCount, maxMegabytes }: ZipLimits,
) {
  try {
    const zip = await openZip();
    const files = [];
    let totalByteCount = 0;
    for await (const { fileName, uncompressedSize } of zip.eachEntry()) {
      totalByteCount += uncompressedSize;
      if (zip.entryCount > maxFileCount || totalByteCount > maxMegabytes * 1e6) {
        throw createFileError(
          zipName,
          `it is too large: the limit is ${maxMegabytes} MB and ${maxFileCount} files when unpacked. Import it in parts`,
        );
      }
      if (fileName.endsWith("/")) continue;
      files.push({
        name: fileName,
        byteCount: uncompressedSize,
        readBytes: () => readEntry(zipName, openZip, fileName),
      });
    }
    return files;
  } catch (error) {
    throw toImportError(zipName, error);
  }
}
