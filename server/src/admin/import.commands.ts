import type { Command } from "commander";

import { openImportPath } from "../intake/open-path";
import { runImport, type TableSummary } from "../intake/run-import";
import type { IssuedCode } from "../intake/tables/table-definition";
import { OperatorError } from "../operator-error";
import { writeCodesFile } from "./codes-file";
import { runCommand } from "./context";

interface ImportFlags {
  dryRun?: boolean;
  partial?: boolean;
  allowLeavers?: boolean;
  codesOut?: string;
}

function formatSummary({
  kind,
  created,
  changed,
  unchanged,
  leaving,
  skipped,
}: TableSummary): string {
  const skippedText = skipped > 0 ? `, ${skipped} skipped (deleted people)` : "";
  return `${kind}: ${created} new, ${changed} changed, ${unchanged} unchanged, ${leaving} leaving${skippedText}`;
}

function saveCodes(codes: IssuedCode[], filePath: string | undefined): Promise<void> {
  if (filePath) return writeCodesFile(filePath, codes);
  throw new OperatorError(
    `${codes.length} new people need privacy codes. Add --codes-out FILE to receive them.\nNothing was imported.`,
  );
}

export function addImportCommands(program: Command): void {
  program
    .command("import")
    .description("import school data")
    .argument("<path>", "a directory of import files, or one file")
    .option("--dry-run", "check and summarise, and change nothing")
    .option("--codes-out <file>", "a new file for the privacy codes issued to new people")
    .option("--partial", "the rosters are not whole lists, so nobody leaves")
    .option("--allow-leavers", "accept an unusually large number of leavers")
    .action((inputPath: string, flags: ImportFlags) =>
      runCommand(async (dependencies) => {
        const { tables: summaries } = await runImport(
          dependencies,
          await openImportPath(inputPath),
          {
            isDryRun: flags.dryRun,
            isPartial: flags.partial,
            allowLeavers: flags.allowLeavers,
            saveIssuedCodes: (codes) => saveCodes(codes, flags.codesOut),
          },
        );
        console.log(summaries.map(formatSummary).join("\n"));
        if (flags.dryRun) console.error("Dry run: nothing was changed.");
      }),
    );
}
