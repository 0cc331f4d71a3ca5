import type { Clock } from "../clock";
import type { OwnerDb } from "../db/connect";
import type { Hasher } from "../hasher";
import { isMassRemoval, planLeavers, removeLeavers } from "./apply/leavers";
import { type MergeCounts, mergeRows } from "./apply/merge";
import { ProblemList } from "./problems";
import { type SourceTable, TABLE_KINDS, type TableKind } from "./source";
import { TABLE_DEFINITIONS } from "./tables/definitions";
import type { ImportContext, IssuedCode } from "./tables/table-definition";
import type { UnderageStudent } from "./tables/underage";
import { Roster } from "./validate/roster";
import { stageTable } from "./validate/stage";

/** Held by every transaction that changes who exists, so that no two of them interleave. */
export const LOCK_ROSTER_SQL = "select pg_advisory_xact_lock(hashtext('waymark.roster'))";

export interface ImportOptions {
  isDryRun?: boolean;
  /** The rosters are not whole lists, so nobody leaves. */
  isPartial?: boolean;
  allowLeavers?: boolean;
  /** Called before the commit when codes were issued, since the database keeps only hashes. */
  saveIssuedCodes: (codes: IssuedCode[]) => void | Promise<void>;
}

export interface TableSummary extends MergeCounts {
  kind: TableKind;
  leaving: number;
  /** Rows about deleted people. */
  skipped: number;
}

export interface ImportResult {
  tables: TableSummary[];
  /** Imported students whom sign-in refuses. */
  underageStudents: UnderageStudent[];
  issuedCodeCount: number;
  /** Input that was not imported, such as an unknown column. */
  warnings: string[];
}

async function importTable(
  source: SourceTable,
  context: ImportContext,
  options: ImportOptions,
  problems: ProblemList,
): Promise<TableSummary> {
  const { client } = context;
  const definition = TABLE_DEFINITIONS[source.kind];
  const { merge, leavers } = definition;
  const { skippedCount } = await stageTable(source, definition, context, problems);

  let leaving = 0;
  // After a problem nothing is committed, and rejected rows would be miscounted as leavers.
  if (leavers && !context.isPartial && problems.isEmpty()) {
    const groups = options.allowLeavers ? [] : await planLeavers(client, merge, leavers);
    for (const { schoolId, groupName, currentCount, leaverCount } of groups.filter(isMassRemoval)) {
      problems.addProblem({
        fileName: source.fileName,
        cause:
          `${leaverCount} of ${currentCount} ${groupName} records at school "${schoolId}" are missing from it. ` +
          "Use --partial if it is not the whole list, or --allow-leavers if they have left.",
      });
    }
    leaving = await removeLeavers(client, merge, leavers);
  }

  const counts = await mergeRows(client, merge);
  await definition.updateDependants?.(context);
  await client.query("drop table staged");
  return { kind: source.kind, ...counts, leaving, skipped: skippedCount };
}

/** Imports every table in one transaction. A dry run does the same work and rolls it back. */
export async function runImport(
  { ownerDb, hasher, clock }: { ownerDb: OwnerDb; hasher: Hasher; clock: Clock },
  sources: SourceTable[],
  options: ImportOptions,
): Promise<ImportResult> {
  const client = await ownerDb.$client.connect();
  try {
    await client.query(
      `begin; set local work_mem = '64MB'; set local jit = off; ${LOCK_ROSTER_SQL}`,
    );
    const roster = new Roster(hasher);
    await roster.loadSchools(client);
    await roster.loadClasses(client);
    await roster.loadPeople(client);

    const context: ImportContext = {
      client,
      roster,
      now: clock.getTime(),
      issuedCodes: [],
      underageStudents: [],
      isPartial: options.isPartial ?? false,
    };
    const problems = new ProblemList();
    const summaries: TableSummary[] = [];
    for (const source of TABLE_KINDS.flatMap((kind) =>
      sources.filter((table) => table.kind === kind),
    )) {
      summaries.push(await importTable(source, context, options, problems));
    }
    problems.assertEmpty();

    if (!options.isDryRun) {
      if (context.issuedCodes.length > 0) await options.saveIssuedCodes(context.issuedCodes);
      await client.query("commit");
    }
    return {
      tables: summaries,
      underageStudents: context.underageStudents,
      issuedCodeCount: context.issuedCodes.length,
      warnings: [],
    };
  } finally {
    // Closing the connection rolls back whatever was not committed, even during a COPY.
    client.release(true);
  }
}
