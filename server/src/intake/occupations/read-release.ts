import { createFileError } from "../problems";
import { listInputFiles } from "../read/input-files";
import { readCsvRelease } from "./csv-release";
import { readOnetRelease } from "./onet-release";
import type { Release } from "./release";

/** One file is a CSV catalogue, and several are an O*NET text release. Throws `ImportError`. */
export async function readRelease(inputPath: string): Promise<Release> {
  const files = await listInputFiles(inputPath);
  const onlyFile = files.length === 1 ? files[0] : undefined;
  const release = onlyFile ? await readCsvRelease(onlyFile) : await readOnetRelease(files);
  if (release.occupations.every(({ interests }) => !interests)) {
    throw createFileError(
      inputPath,
      "no occupation has interest ratings, so none could be matched",
    );
  }
  return release;
}
