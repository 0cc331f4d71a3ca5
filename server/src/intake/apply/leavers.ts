import type { ClientBase } from "pg";

import { buildKeyMatch, type MergeRule } from "./merge";

const MAX_ROUTINE_LEAVER_COUNT = 3;
const MAX_ROUTINE_LEAVER_PERCENT = 10;

export interface LeaverRule {
  /** SQL for the name of the group, such as a role, that the row `stored` is counted in. */
  groupExpression: string;
  /** `deactivate` clears the row's `active` column. */
  removal: "deactivate" | "delete";
}

export interface LeaverGroup {
  schoolId: string;
  groupName: string;
  currentCount: number;
  leaverCount: number;
}

function buildConditions(merge: MergeRule, { removal }: LeaverRule) {
  return {
    isCurrent: `stored.school_id in (select school_id from staged) ${removal === "deactivate" ? "and stored.active" : ""}`,
    isMissing: `not exists (select from staged where ${buildKeyMatch(merge)})`,
  };
}

/** Counts, per mentioned school and group, the current rows that `staged` leaves out. */
export async function planLeavers(
  client: ClientBase,
  merge: MergeRule,
  rule: LeaverRule,
): Promise<LeaverGroup[]> {
  const { rows } = await client.query<LeaverGroup>(`
    select schools.platform_id as "schoolId", ${rule.groupExpression} as "groupName",
      count(*)::int as "currentCount",
      count(*) filter (where staged.row_number is null)::int as "leaverCount"
    from ${merge.target} as stored
    join schools on schools.id = stored.school_id
    left join staged on ${buildKeyMatch(merge)}
    where ${buildConditions(merge, rule).isCurrent}
    group by 1, 2 order by 1, 2`);
  return rows.filter((group) => group.leaverCount > 0);
}

/** True when so many would leave that a truncated file is the likelier cause. */
export function isMassRemoval({ currentCount, leaverCount }: LeaverGroup): boolean {
  return (
    leaverCount === currentCount ||
    (leaverCount > MAX_ROUTINE_LEAVER_COUNT &&
      leaverCount * 100 > currentCount * MAX_ROUTINE_LEAVER_PERCENT)
  );
}

export async function removeLeavers(
  client: ClientBase,
  merge: MergeRule,
  rule: LeaverRule,
): Promise<number> {
  const { isCurrent, isMissing } = buildConditions(merge, rule);
  const statement =
    rule.removal === "delete"
      ? `delete from ${merge.target} as stored`
      : `update ${merge.target} as stored set active = false`;
  const { rowCount } = await client.query(`${statement} where ${isCurrent} and ${isMissing}`);
  return rowCount ?? 0;
}
