import type { Push } from "@waymark/contract/platform";

import type { Dependencies } from "../dependencies";
import { runImport } from "../intake/run-import";
import { createRecordTables } from "../intake/source";
import type { IssuedCode } from "../intake/tables/table-definition";

/** Runs the import pipeline over JSON records. `saveCodes` runs before the commit. */
export async function pushRecords(
  dependencies: Pick<Dependencies, "ownerDb" | "hasher" | "clock">,
  { records, partial, allowLeavers, dryRun }: Push,
  saveCodes?: (codes: IssuedCode[]) => Promise<void>,
) {
  let issuedCodes: IssuedCode[] = [];
  const result = await runImport(dependencies, createRecordTables(records), {
    isPartial: partial,
    isDryRun: dryRun,
    allowLeavers,
    saveIssuedCodes: async (codes) => {
      await saveCodes?.(codes);
      issuedCodes = codes;
    },
  });
  return { ...result, issuedCodes };
}
