-- The functions that row-level security policies call. They run as the owner, so they read
-- past the policies, and they are PL/pgSQL so that each connection caches their plans.
--
-- A scope stores the session token's hash, not a user id. Setting that value by hand gives the
-- restricted login nothing, because it cannot read anyone's hash.

CREATE FUNCTION acting_user_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT user_id FROM sessions WHERE token_hash = current_setting('waymark.token_hash', true));
END $$;
--> statement-breakpoint
CREATE FUNCTION acting_school_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN (SELECT school_id FROM users WHERE id = actor_id);
END $$;
--> statement-breakpoint
CREATE FUNCTION counsellor_school_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN (SELECT school_id FROM users WHERE id = actor_id AND role = 'counsellor');
END $$;
--> statement-breakpoint
CREATE FUNCTION linked_student_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 2 SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN QUERY SELECT student_id FROM parent_links WHERE parent_id = actor_id AND active AND NOT blocked;
END $$;
--> statement-breakpoint
CREATE FUNCTION taught_class_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 5 SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN QUERY
    SELECT enrolments.class_id
    FROM enrolments
    JOIN users ON users.id = enrolments.user_id AND users.role = 'teacher'
    JOIN classes ON classes.id = enrolments.class_id AND classes.active
    WHERE enrolments.user_id = actor_id;
END $$;
--> statement-breakpoint
CREATE FUNCTION taught_student_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT enrolments.user_id
    FROM taught_class_ids() AS taught(class_id)
    JOIN enrolments USING (class_id)
    JOIN users ON users.id = enrolments.user_id AND users.role = 'student' AND users.active;
END $$;
--> statement-breakpoint
CREATE FUNCTION related_student_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  CASE (SELECT role FROM users WHERE id = actor_id)
    WHEN 'student' THEN RETURN NEXT actor_id;
    WHEN 'parent' THEN RETURN QUERY SELECT linked_student_ids();
    WHEN 'teacher' THEN RETURN QUERY SELECT taught_student_ids();
    ELSE RETURN;
  END CASE;
END $$;
--> statement-breakpoint
CREATE FUNCTION related_home_class_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 5 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT DISTINCT class_id FROM student_profiles
    WHERE user_id = ANY (ARRAY(SELECT related_student_ids())) AND class_id IS NOT NULL;
END $$;
