/**
 * The relation `sel`: each SEL result of a staged student, with its mean and the dates for which it
 * is the latest. A recurring mean is truncated, so an index of exactly x.5 still rounds up.
 */
export const SEL_PERIODS = `(
  select student_id, taken_at,
    lead(taken_at, 1, 'infinity') over (partition by student_id order by taken_at) as next_taken_at,
    (select trim_scale(trunc(avg(value::numeric), 10)) from jsonb_each_text(scores)) as mean
  from test_results where kind = 'sel' and student_id in (select student_id from staged)
) as sel`;

/** Matches a snapshot to the latest SEL result on or before its date. */
export function buildSelPeriodMatch(snapshotAlias: string): string {
  return `sel.student_id = ${snapshotAlias}.student_id
    and ${snapshotAlias}.date >= sel.taken_at and ${snapshotAlias}.date < sel.next_taken_at`;
}
