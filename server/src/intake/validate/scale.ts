import type { ClientBase } from "pg";

import type { TableProblem } from "../problems";

// Low values for a few students are real results. They indicate a wrong scale only when they
// cover most of a school, or more students than could all be at the bottom of it.
const MIN_STUDENT_COUNT = 3;
const CONCLUSIVE_STUDENT_COUNT = 20;

/** Lists the schools where SQL `valueExpression` is at most `maximum` in every staged row. */
export async function listSchoolsAtOrUnder(
  client: ClientBase,
  valueExpression: string,
  maximum: number,
): Promise<string[]> {
  const { rows } = await client.query<{ schoolId: string }>(
    `with measured as not materialized (
      select school_id, student_id, ${valueExpression} as value from staged
    ), suspect as materialized (
      select school_id from measured group by school_id having max(value) > 0 and max(value) <= $1
    )
    select schools.platform_id as "schoolId"
    from suspect join measured using (school_id) join schools on schools.id = school_id
    where value is not null and exists (select from suspect)
    group by schools.id
    having count(distinct student_id) >= greatest($2, least($3, (
      select count(*) / 2 + 1 from users
      where users.school_id = schools.id and role = 'student' and users.active)))
    order by 1`,
    [maximum, MIN_STUDENT_COUNT, CONCLUSIVE_STUDENT_COUNT],
  );
  return rows.map(({ schoolId }) => schoolId);
}

/** Finds percentages that were exported as fractions, such as 0.85 for 85%. */
export async function findFractionProblems(
  client: ClientBase,
  valueExpression: string,
  column?: string,
): Promise<TableProblem[]> {
  const schoolIds = await listSchoolsAtOrUnder(client, valueExpression, 1);
  return schoolIds.map((schoolId) => ({
    column,
    cause: `every value at school "${schoolId}" is 1 or under, but the scale is 0–100. Write 0.85 as 85 or 85%`,
  }));
}
