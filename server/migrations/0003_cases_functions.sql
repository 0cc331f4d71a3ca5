CREATE FUNCTION shared_report_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 2 SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN QUERY SELECT report_id FROM report_shares WHERE recipient_id = actor_id;
END $$;
--> statement-breakpoint
-- The student and their linked parents. Runs as the caller, under row-level security.
CREATE FUNCTION family_member_ids(subject_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE ROWS 3 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN NEXT subject_id;
  RETURN QUERY SELECT parent_id FROM parent_links WHERE student_id = subject_id AND active AND NOT blocked;
END $$;
--> statement-breakpoint
-- The school's counsellors and the student's teachers. Runs as the caller, under row-level security.
CREATE FUNCTION assignable_staff_ids(subject_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE ROWS 10 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT users.id
    FROM users
    WHERE users.school_id = (SELECT school_id FROM student_profiles WHERE user_id = subject_id)
      AND users.role IN ('teacher', 'counsellor')
      AND users.active
      AND users.deletion_status = 'none'
      AND (users.role = 'counsellor' OR users.id IN (
        SELECT member.user_id
        FROM enrolments AS subject
        JOIN classes ON classes.id = subject.class_id AND classes.active
        JOIN enrolments AS member ON member.class_id = subject.class_id
        WHERE subject.user_id = subject_id));
END $$;
