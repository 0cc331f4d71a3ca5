import type { Clock } from "../clock";
import type { OwnerDb } from "../db/connect";
import type { Hasher } from "../hasher";
import { importTable, type TableSummary } from "./import-table";
import { formatProblem, type Problem, ProblemList } from "./problems";
import { type SourceTable, TABLE_KINDS } from "./source";
import { TABLE_DEFINITIONS } from "./tables/definitions";
import type { ImportContext, ImportProgress, IssuedCode } from "./tables/table-definition";
import type { UnderageStudent } from "./tables/underage";
import { checkColumns } from "./validate/columns";
import { Roster } from "./validate/roster";

export type { TableSummary };

/** Held by every transaction that changes who exists, so that no two of them interleave. */
export const LOCK_ROSTER_SQL = "select pg_advisory_xact_lock(hashtext('waymark.roster'))";

export interface ImportOptions {
  isDryRun?: boolean;
  /** The rosters are not whole lists, so nobody leaves. */
  isPartial?: boolean;
  allowLeavers?: boolean;
  /** Called before the commit when codes were issued, since the database keeps only hashes. */
  saveIssuedCodes: (codes: IssuedCode[]) => void | Promise<void>;
  reportProgress?: (progress: ImportProgress) => void;
}

export interface ImportResult {
  tables: TableSummary[];
  /** Imported students whom sign-in refuses. */
  underageStudents: UnderageStudent[];
  issuedCodeCount: number;
  /** Input that was not imported, such as an unknown column. */
  warnings: string[];
}

/** Refuses wrong headers before any row is read, and returns the warnings about the rest. */
function checkHeaders(sources: SourceTable[]): Problem[] {
  const checks = sources.map((source) =>
    checkColumns(source, TABLE_DEFINITIONS[source.kind].columns),
  );
  const problems = new ProblemList();
  for (const problem of checks.flatMap((check) => check.problems)) problems.addProblem(problem);
  problems.assertEmpty();
  return checks.flatMap((check) => check.warnings);
}

/** Imports every table in one transaction. A dry run does the same work and rolls it back. */
export async function runImport(
  { ownerDb, hasher, clock }: { ownerDb: OwnerDb; hasher: Hasher; clock: Clock },
  sources: SourceTable[],
  options: ImportOptions,
): Promise<ImportResult> {
  const orderedSources = TABLE_KINDS.flatMap((kind) =>
    sources.filter((source) => source.kind === kind),
  );
  const warnings = checkHeaders(orderedSources);

  const client = await ownerDb.$client.connect();
  const context: ImportContext = {
    client,
    roster: new Roster(client, hasher),
    now: clock.getTime(),
    isPartial: options.isPartial ?? false,
    allowLeavers: options.allowLeavers ?? false,
    reportProgress: (progress) => options.reportProgress?.(progress),
    problems: new ProblemList(),
    warnings,
    issuedCodes: [],
    underageStudents: [],
  };
  try {
    await client.query(
      `begin; set local work_mem = '64MB'; set local jit = off; ${LOCK_ROSTER_SQL}`,
    );
    await context.roster.loadSchools();
    const tables: TableSummary[] = [];
    for (const source of orderedSources) tables.push(await importTable(source, context));

    const { problems, issuedCodes, underageStudents } = context;
    problems.assertEmpty();
    if (!options.isDryRun) {
      if (issuedCodes.length > 0) await options.saveIssuedCodes(issuedCodes);
      await client.query("commit");
    }
    return {
      tables,
      underageStudents,
      issuedCodeCount: issuedCodes.length,
      warnings: warnings.map(formatProblem),
    };
  } finally {
    // Closing the connection rolls back whatever was not committed, even during a COPY.
    client.release(true);
  }
}
