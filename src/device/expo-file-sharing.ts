import type { GeneratedFile } from "@waymark/contract/common";
import { toByteArray } from "base64-js";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const getSharedDirectory = () => new Directory(Paths.cache, "shared");

export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** The file stays until the next share or sign-out: on Android the receiver may read it later. */
export async function shareFile({ fileName, mediaType, base64 }: GeneratedFile): Promise<void> {
  deleteSharedFiles();
  const file = new File(getSharedDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(toByteArray(base64));
  await shareAsync(file.uri, { mimeType: mediaType });
}
