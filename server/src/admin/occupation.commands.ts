import type { Command } from "commander";

import { importCatalogue } from "../intake/occupations/catalogue-store";
import { runCommand } from "./context";

export function addOccupationCommands(program: Command): void {
  program
    .command("occupations")
    .description("manage the occupation catalogue")
    .command("import")
    .description("load an agency's occupation data, keeping what students have saved")
    .argument("<path>", "an O*NET text release as a directory or zip, or one CSV file")
    .action((inputPath: string) =>
      runCommand(async ({ ownerDb }) => {
        const { name, occupationCount } = await importCatalogue(ownerDb, inputPath);
        console.log(`Loaded ${occupationCount} occupations from ${name}.`);
      }),
    );
}
