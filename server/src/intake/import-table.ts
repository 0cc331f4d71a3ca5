import { isMassRemoval, planLeavers, removeLeavers } from "./apply/leavers";
import { type MergeCounts, mergeRows } from "./apply/merge";
import type { SourceTable, TableKind } from "./source";
import { TABLE_DEFINITIONS } from "./tables/definitions";
import type { ImportContext } from "./tables/table-definition";
import { stageTable } from "./validate/stage";

export interface TableSummary extends MergeCounts {
  kind: TableKind;
  leaving: number;
  /** Rows about deleted people. */
  skipped: number;
}

/** Returns the number of leavers. */
async function applyLeavers(
  { kind, fileName }: SourceTable,
  { client, problems, isPartial, allowLeavers }: ImportContext,
): Promise<number> {
  const { merge, leavers } = TABLE_DEFINITIONS[kind];
  // After a problem nothing is committed, and rejected rows would be miscounted as leavers.
  if (!leavers || isPartial || !problems.isEmpty()) return 0;

  const groups = allowLeavers ? [] : await planLeavers(client, merge, leavers);
  for (const { schoolId, groupName, currentCount, leaverCount } of groups.filter(isMassRemoval)) {
    problems.addProblem({
      fileName,
      cause:
        `${leaverCount} of ${currentCount} ${groupName} records at school "${schoolId}" are missing from it. ` +
        "Use --partial if it is not the whole list, or --allow-leavers if they have left",
    });
  }
  return removeLeavers(client, merge, leavers);
}

/** Applies the valid rows even after a problem, so that later tables can be checked against them. */
export async function importTable(
  source: SourceTable,
  context: ImportContext,
): Promise<TableSummary> {
  const { kind, fileName } = source;
  const definition = TABLE_DEFINITIONS[kind];
  const { rowCount, skippedCount } = await stageTable(source, definition, context);

  context.reportProgress({ fileName, phase: "saving", checkedRowCount: rowCount, rowCount });
  const leaving = await applyLeavers(source, context);
  await definition.prepareMerge?.(context);
  const counts = await mergeRows(context.client, definition.merge);
  await definition.updateDependants?.(context);
  await context.client.query("drop table staged");
  return { kind, ...counts, leaving, skipped: skippedCount };
}
