import type { ClientBase } from "pg";

/** The database function `find_account_refusal` enforces the same age at sign-in. */
export const MIN_SIGN_IN_AGE = 14;

export interface UnderageStudent {
  personId: string;
  schoolId: string;
  /** Null when unknown, which sign-in also refuses. */
  birthYear: number | null;
}

/** Lists the students among the staged people who are too young to sign in. */
export async function listUnderageStudents(
  client: ClientBase,
  now: Date,
): Promise<UnderageStudent[]> {
  const { rows } = await client.query<UnderageStudent>(
    `select staged.platform_id as "personId", schools.platform_id as "schoolId",
      profile.birth_year as "birthYear"
    from staged
    join student_profiles as profile on profile.user_id = staged.id
    join schools on schools.id = staged.school_id
    where profile.birth_year is null
      or extract(year from $1::timestamptz at time zone schools.time_zone) - profile.birth_year < $2
    order by staged.row_number`,
    [now, MIN_SIGN_IN_AGE],
  );
  return rows;
}
