-- The status at `at_time` of each answered request that the acting user may see. A request with
-- no row here is waiting. The status is derived, so it follows a meeting that is moved or deleted.
CREATE FUNCTION list_request_statuses(at_time timestamptz) RETURNS TABLE (request_id uuid, status text)
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp AS $$
DECLARE
  actor_id uuid := acting_user_id();
  counselled_school_id uuid := counsellor_school_id();
BEGIN
  RETURN QUERY
    SELECT request.id, CASE
      WHEN answer.closed OR meetings.at <= at_time THEN 'done'
      WHEN meetings.at > at_time THEN 'planned'
      WHEN cases.status = 'closed' OR EXISTS (
        SELECT FROM meetings AS held
        WHERE held.student_id = request.student_id AND held.case_id = answer.case_id
          -- A meeting's time is entered to the minute.
          AND held.at BETWEEN date_trunc('minute', request.created_at) AND at_time
      ) THEN 'done'
      ELSE 'planned'
    END
    FROM meeting_requests AS request
    JOIN request_answers AS answer ON answer.request_id = request.id
    LEFT JOIN meetings ON meetings.id = answer.meeting_id
    LEFT JOIN cases ON cases.id = answer.case_id
    WHERE (answer.closed OR answer.meeting_id IS NOT NULL OR answer.case_id IS NOT NULL)
      AND (request.school_id = counselled_school_id
        OR (request.sender_id = actor_id AND request.student_id IN (SELECT related_student_ids())));
END $$;
