import type { Command } from "commander";

import { toZonedDate } from "../clock";
import type { Dependencies } from "../dependencies";
import { splitList } from "../intake/oneroster/export-files";
import type { SchoolOptions } from "../intake/oneroster/schools";
import { openImportPath } from "../intake/open-path";
import { runImport } from "../intake/run-import";
import type { IssuedCode } from "../intake/tables/table-definition";
import { OperatorError } from "../operator-error";
import { writeCodesFile } from "./codes-file";
import { runCommand } from "./context";
import { createProgressDisplay } from "./import-progress";
import { formatImportSummary } from "./import-summary";

interface ImportFlags extends SchoolOptions {
  dryRun?: boolean;
  partial?: boolean;
  allowLeavers?: boolean;
  codesOut?: string;
  counsellors?: string[];
}

function printWarning(warning: string): void {
  console.error(`Warning: ${warning}`);
}

function saveCodes(codes: IssuedCode[], filePath: string | undefined): Promise<void> {
  if (filePath) return writeCodesFile(filePath, codes);
  throw new OperatorError(
    `New people need privacy codes (${codes.length}). Add --codes-out FILE to receive them.\nNothing was imported.`,
  );
}

async function importPath(
  dependencies: Dependencies,
  inputPath: string,
  flags: ImportFlags,
): Promise<void> {
  const { dryRun, partial, allowLeavers, codesOut, counsellors = [], ...school } = flags;
  const { ownerDb, clock } = dependencies;
  const today = toZonedDate(clock.getTime(), "UTC");
  const sources = await openImportPath(inputPath, {
    reportWarning: printWarning,
    oneRoster: { ownerDb, today, school, counsellorIds: counsellors },
  });

  const display = createProgressDisplay(process.stderr);
  const result = await runImport(dependencies, sources, {
    isDryRun: dryRun,
    isPartial: partial,
    allowLeavers,
    saveIssuedCodes: (codes) => saveCodes(codes, codesOut),
    reportProgress: display.showProgress,
  }).finally(display.close);

  result.warnings.forEach(printWarning);
  console.log(formatImportSummary(result));
  if (dryRun) console.error("Dry run: nothing was changed.");
}

export function addImportCommands(program: Command): void {
  program
    .command("import")
    .description("import school data from CSV or xlsx files, or from a OneRoster export")
    .argument("<path>", "a directory, a zip or one file")
    .option("--dry-run", "check and summarise, and change nothing")
    .option("--codes-out <file>", "a new file for the privacy codes issued to new people")
    .option("--partial", "the rosters are not whole lists, so nobody leaves")
    .option("--allow-leavers", "accept an unusually large number of leavers")
    .optionsGroup("What a OneRoster export lacks (a new school needs the first four):")
    .option("--agreement-ends <date>", "the last day of the agreement, as YYYY-MM-DD")
    .option("--time-zone <name>", "such as Europe/Istanbul")
    .option("--country <code>", "two letters, for reading phone numbers")
    .option("--contact-email <address>", "where deletion requests are sent")
    .option("--counsellors <ids>", "the counsellors' sourcedIds, separated by commas", splitList)
    .action((inputPath: string, flags: ImportFlags) =>
      runCommand((dependencies) => importPath(dependencies, inputPath, flags)),
    );
}
