/** Joins, as `sel.mean`, the mean of the latest SEL result on or before each snapshot's date. */
export function buildSelMeanJoin(snapshotAlias: string): string {
  return `
    left join (
      select student_id, taken_at,
        lead(taken_at, 1, 'infinity') over (partition by student_id order by taken_at) as next_taken_at,
        (select trim_scale(avg(value::numeric)) from jsonb_each_text(scores)) as mean
      from test_results where kind = 'sel' and student_id in (select student_id from staged)
    ) as sel on sel.student_id = ${snapshotAlias}.student_id
      and ${snapshotAlias}.date >= sel.taken_at and ${snapshotAlias}.date < sel.next_taken_at`;
}
