CREATE FUNCTION received_alert_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN QUERY SELECT alert_id FROM alert_recipients WHERE parent_id = actor_id;
END $$;
