-- Why an existing account may not be used at `at_time`, or NULL. Sign-in and every request apply it.
CREATE FUNCTION find_account_refusal(account users, school schools, birth_year smallint, at_time timestamptz)
RETURNS text LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN NOT school.active OR school.agreement_ends < (at_time AT TIME ZONE school.time_zone)::date
      THEN 'school_not_active'
    WHEN account.deletion_status <> 'none' THEN 'deletion_pending'
    WHEN account.role = 'student'
      AND coalesce(extract(year FROM at_time AT TIME ZONE school.time_zone) - birth_year, 0) < 14
      THEN 'underage'
  END
$$;
--> statement-breakpoint
-- Makes the session's user the acting user until the transaction ends, and describes them.
-- Returns NULL, and leaves no acting user, if the session or the account is not valid.
CREATE FUNCTION begin_scope(session_token_hash text, at_time timestamptz) RETURNS json
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  actor json;
BEGIN
  SELECT json_build_object(
    'id', users.id,
    'role', users.role,
    'schoolId', users.school_id,
    'sessionId', sessions.id,
    'timeZone', schools.time_zone,
    'today', (at_time AT TIME ZONE schools.time_zone)::date,
    'passMarkPercent', schools.pass_mark_percent
  ) INTO actor
  FROM sessions
  JOIN users ON users.id = sessions.user_id AND users.active
  JOIN schools ON schools.id = users.school_id
  LEFT JOIN student_profiles ON student_profiles.user_id = users.id
  WHERE sessions.token_hash = session_token_hash
    AND sessions.expires_at > at_time
    AND find_account_refusal(users, schools, student_profiles.birth_year, at_time) IS NULL;

  PERFORM set_config('waymark.token_hash', CASE WHEN FOUND THEN session_token_hash ELSE '' END, true);
  RETURN actor;
END $$;
--> statement-breakpoint
-- Lets a request queue jobs in its own transaction, with no other access to the queue.
CREATE FUNCTION enqueue_jobs(job_name text, payloads json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF acting_user_id() IS NULL THEN
    RAISE insufficient_privilege USING MESSAGE = 'enqueue_jobs requires an acting user';
  END IF;
  PERFORM graphile_worker.add_job(job_name, payload) FROM json_array_elements(payloads) AS payload;
END $$;
--> statement-breakpoint
CREATE FUNCTION reject_audit_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = 'audit_events is append-only';
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_update BEFORE UPDATE ON audit_events
FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_update();
