import { readFile } from "node:fs/promises";

import { type Push, pushSchema } from "@waymark/contract/platform";
import type { Command } from "commander";
import * as z from "zod";

import { pushRecords } from "../operations/records";
import { OperatorError } from "../operator-error";
import { writeCodesFile } from "./codes-file";
import { runCommand } from "./context";

async function readPushFile(filePath: string): Promise<Push> {
  const result = pushSchema.safeParse(JSON.parse(await readFile(filePath, "utf8")));
  if (!result.success) throw new OperatorError(z.prettifyError(result.error));
  return result.data;
}

export function addPushCommands(program: Command): void {
  program
    .command("push")
    .description("import records from JSON, as the platform's call does")
    .argument("<file>", "the body of a POST /platform/records")
    .requiredOption("--codes-out <file>", "a new file, written if new people are issued codes")
    .action((filePath: string, { codesOut }: { codesOut: string }) =>
      runCommand(async (dependencies) => {
        const { issuedCodes, ...summary } = await pushRecords(
          dependencies,
          await readPushFile(filePath),
          (codes) => writeCodesFile(codesOut, codes),
        );
        console.log(JSON.stringify(summary, null, 2));
      }),
    );
}
