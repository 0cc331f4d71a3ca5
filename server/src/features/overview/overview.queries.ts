import { SEL_COMPETENCIES, type SelCompetency } from "@waymark/contract/results";
import { BAND_MAXIMUMS } from "@waymark/contract/risk";
import type { BandCounts } from "@waymark/contract/overview";
import { type SQL, sql } from "drizzle-orm";

import { type Actor, db } from "../../db/scope";

/** Sums and counts for one grade's students in one home class. Adding them gives any larger group's. */
export type ClassTotals = {
  gradeLevel: number | null;
  classId: string | null;
  className: string | null;
  studentCount: number;
  bandHistory: BandCounts[];
  selTotals: Record<SelCompetency, { sum: number | null; count: number }>;
  surveyCount: number;
  answeredSurveyCount: number;
  openCaseCount: number;
};

const joinWithCommas = (fragments: SQL[]) => sql.join(fragments, sql`, `);

const getIndexColumn = (date: string) => sql.identifier(`index_on_${date}`);

// `width_bucket` finds the position of the last snapshot on or before `date`.
const selectIndexOn = (date: string) =>
  sql`summary.indexes[width_bucket(${date}::date, summary.dates)] as ${getIndexColumn(date)}`;

function countBandsOn(date: string) {
  const index = getIndexColumn(date);
  const { low, medium } = BAND_MAXIMUMS;
  return sql`json_build_object(
    'low', count(*) filter (where ${index} <= ${low}),
    'medium', count(*) filter (where ${index} > ${low} and ${index} <= ${medium}),
    'high', count(*) filter (where ${index} > ${medium}))`;
}

const SEL_TOTALS = joinWithCommas(
  SEL_COMPETENCIES.map((name) =>
    sql.raw(`'${name}', json_build_object(
      'sum', sum((sel_scores -> '${name}')::float8), 'count', count(sel_scores -> '${name}'))`),
  ),
);

/** `bandHistory` has one entry for each of `dates`. Surveys count if open since `surveysFrom`. */
export async function listClassTotals(
  { schoolId, today }: Actor,
  dates: string[],
  surveysFrom: string,
): Promise<ClassTotals[]> {
  // `materialized` makes each sub-select run once per student, not once per aggregate that uses it.
  const { rows } = await db.execute<ClassTotals>(sql`
    with students as materialized (
      select
        profile.user_id as student_id, profile.grade_level, profile.class_id,
        ${joinWithCommas(dates.map(selectIndexOn))},
        (
          select scores from test_results
          where student_id = profile.user_id and kind = 'sel' order by taken_at desc limit 1
        ) as sel_scores
      from student_profiles as profile
      join users on users.id = profile.user_id
      left join risk_summaries as summary
        on summary.student_id = profile.user_id and summary.school_id = ${schoolId}
      where profile.school_id = ${schoolId}
        and users.school_id = ${schoolId} and users.role = 'student' and users.active
    ),
    survey_totals as (
      select student_id, count(*) as survey_count, count(*) filter (
        where surveys.id in (select survey_id from survey_answers where school_id = ${schoolId})
      ) as answered_count
      from surveys
      where school_id = ${schoolId} and open_to >= ${surveysFrom} and open_from <= ${today}
      group by student_id
    ),
    open_cases as (
      select student_id from cases where school_id = ${schoolId} and status <> 'closed'
    )
    select
      grade_level as "gradeLevel",
      class_id as "classId",
      (select name from classes where id = class_id) as "className",
      count(*)::int as "studentCount",
      json_build_array(${joinWithCommas(dates.map(countBandsOn))}) as "bandHistory",
      json_build_object(${SEL_TOTALS}) as "selTotals",
      coalesce(sum(survey_count), 0)::int as "surveyCount",
      coalesce(sum(answered_count), 0)::int as "answeredSurveyCount",
      count(open_cases.student_id)::int as "openCaseCount"
    from students
    left join survey_totals using (student_id)
    left join open_cases using (student_id)
    group by grade_level, class_id
    order by grade_level`);
  return rows;
}
