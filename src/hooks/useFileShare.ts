import type { GeneratedFile } from "@waymark/contract/common";

import { getDevicePorts } from "../device/ports";
import { useWrite } from "./useWrite";

/** Fetches a generated file and opens the phone's share sheet. The file is never cached. */
export function useFileShare<Input>(fetchFile: (input: Input) => Promise<GeneratedFile>) {
  return useWrite(async (input: Input) => getDevicePorts().shareFile(await fetchFile(input)), {
    refetchScreen: false,
  });
}
