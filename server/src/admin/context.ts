import { createDependencies, type Dependencies } from "../dependencies";
import { assertSecretMatches } from "../db/migrate";
import { createLogger } from "../logger";
import { readSettings } from "../settings";

type Operation = (dependencies: Dependencies) => Promise<void>;

export async function runWithDependencies(operation: Operation): Promise<void> {
  const dependencies = createDependencies(
    readSettings(process.env),
    createLogger("error", process.stderr),
  );
  try {
    await operation(dependencies);
  } finally {
    await dependencies.close();
  }
}

/** Runs a command's action against a migrated database whose secret matches. */
export function runCommand(operation: Operation): Promise<void> {
  return runWithDependencies(async (dependencies) => {
    await assertSecretMatches(dependencies.ownerDb, dependencies.hasher);
    await operation(dependencies);
  });
}
