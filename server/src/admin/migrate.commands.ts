import type { Command } from "commander";

import { migrateDatabase } from "../db/migrate";
import { assertServerUsable } from "../db/verify";
import { runWithDependencies } from "./context";

export function addMigrateCommands(program: Command): void {
  program
    .command("migrate")
    .description("apply migrations and set up the restricted database login")
    .action(() =>
      runWithDependencies(async ({ ownerDb, settings, hasher }) => {
        await assertServerUsable(ownerDb.$client);
        await migrateDatabase(ownerDb, settings.DATABASE_URL, hasher);
        console.log("The database is up to date.");
      }),
    );
}
