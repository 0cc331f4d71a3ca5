import type { ClientBase } from "pg";

const MIN_ROW_COUNT_TO_ANALYZE = 500;

/** In its SQL fragments, `stored` is the target's row and `staged` is the incoming one. */
export interface MergeRule {
  target: string;
  /** A relation derived from `staged`, when the target's columns need computing. */
  source?: string;
  keyColumns: string[];
  valueColumns: string[];
  /** Replaces the default update of a column, where null keeps the stored value. */
  updateExpressions?: Record<string, string>;
  /** Counts a row as changed when only its part in another table differs. */
  dependantChangeCondition?: string;
}

export interface MergeCounts {
  created: number;
  changed: number;
  unchanged: number;
}

export function buildKeyMatch({ keyColumns }: MergeRule): string {
  return keyColumns.map((column) => `stored.${column} = staged.${column}`).join(" and ");
}

async function updateChangedRows(client: ClientBase, rule: MergeRule): Promise<number> {
  const {
    target,
    source = "staged",
    valueColumns,
    updateExpressions = {},
    dependantChangeCondition = "false",
  } = rule;
  const storedValues = valueColumns.map((column) => `stored.${column}`).join(", ");
  const newValues = valueColumns
    .map((column) => updateExpressions[column] ?? `coalesce(staged.${column}, stored.${column})`)
    .join(", ");
  const { rowCount } = await client.query(`
    update ${target} as stored set (${valueColumns.join(", ")}) = row(${newValues})
    from ${source} as staged
    where ${buildKeyMatch(rule)}
      and (row(${storedValues}) is distinct from row(${newValues}) or ${dependantChangeCondition})`);
  return rowCount ?? 0;
}

async function insertNewRows(client: ClientBase, rule: MergeRule): Promise<number> {
  const { target, source = "staged", keyColumns, valueColumns } = rule;
  const { rows: columns } = await client.query<{ name: string; defaultValue: string | null }>(
    `select column_name as name, column_default as "defaultValue" from information_schema.columns
    where table_schema = 'public' and table_name = $1 and column_name = any ($2)`,
    [target, [...keyColumns, ...valueColumns]],
  );
  const values = columns.map(
    ({ name, defaultValue }) => `coalesce(staged.${name}, ${defaultValue})`,
  );
  // This order stores each school's and each student's rows together, which speeds up reading them.
  const orderColumns = [...valueColumns.filter((column) => column === "school_id"), ...keyColumns];
  const { rowCount } = await client.query(`
    insert into ${target} (${columns.map(({ name }) => name).join(", ")})
    select ${values.join(", ")} from ${source} as staged
    where not exists (select from ${target} as stored where ${buildKeyMatch(rule)})
    order by ${orderColumns.map((column) => `staged.${column}`).join(", ")}`);
  return rowCount ?? 0;
}

export async function mergeRows(client: ClientBase, rule: MergeRule): Promise<MergeCounts> {
  const changed = await updateChangedRows(client, rule);
  const created = await insertNewRows(client, rule);
  // Without fresh statistics, later tables and the first requests are planned for the old size.
  if (created + changed >= MIN_ROW_COUNT_TO_ANALYZE) await client.query(`analyze ${rule.target}`);
  const { rows } = await client.query<{ count: number }>("select count(*)::int from staged");
  return { created, changed, unchanged: (rows[0]?.count ?? 0) - created - changed };
}
