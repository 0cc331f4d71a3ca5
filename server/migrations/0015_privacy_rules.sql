-- The restricted login cannot write `deletion_status`, so a user can only move it to pending.
CREATE FUNCTION request_own_deletion(requested_at timestamptz) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  UPDATE users SET deletion_status = 'pending', deletion_requested_at = requested_at
  WHERE id = actor_id AND deletion_status = 'none';
  DELETE FROM sessions WHERE user_id = actor_id;
END $$;
--> statement-breakpoint
-- The restricted login cannot read contacts. This returns the acting user's own, for their export.
CREATE FUNCTION get_own_contacts() RETURNS json
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE actor_id uuid := acting_user_id();
BEGIN
  RETURN (SELECT json_build_object('email', email, 'phone', phone) FROM users WHERE id = actor_id);
END $$;
