import { assertDatabaseReady } from "../db/verify";
import { createDependencies, type Dependencies } from "../dependencies";
import { createLogger } from "../logger";
import { readSettings } from "../settings";

type Operation = (dependencies: Dependencies) => Promise<void>;

export async function runWithDependencies(
  operation: Operation,
  settings = readSettings(process.env),
): Promise<void> {
  const dependencies = createDependencies(settings, createLogger("error", process.stderr));
  try {
    await operation(dependencies);
  } finally {
    await dependencies.close();
  }
}

/** Runs a command's action against a migrated database whose secret matches. */
export function runCommand(operation: Operation): Promise<void> {
  return runWithDependencies(async (dependencies) => {
    await assertDatabaseReady(dependencies);
    await operation(dependencies);
  });
}
