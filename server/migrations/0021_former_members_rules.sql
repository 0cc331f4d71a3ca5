-- The student and the linked parents who can sign in. Runs as the caller, under row-level security.
CREATE OR REPLACE FUNCTION family_member_ids(subject_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE ROWS 3 SET search_path = public, pg_temp AS $$
BEGIN
  RETURN NEXT subject_id;
  RETURN QUERY
    SELECT link.parent_id
    FROM parent_links AS link
    JOIN users ON users.id = link.parent_id AND users.active AND users.deletion_status = 'none'
    WHERE link.student_id = subject_id AND link.active AND NOT link.blocked;
END $$;
--> statement-breakpoint
DROP TRIGGER limit_update ON action_items;
--> statement-breakpoint
DROP FUNCTION limit_action_item_update;
--> statement-breakpoint
CREATE TRIGGER limit_update BEFORE UPDATE ON action_items FOR EACH ROW
WHEN (row_security_active('action_items'::regclass))
EXECUTE FUNCTION limit_updated_columns('done', 'done_at', 'text', 'assignee_id', 'due_date', 'version');
--> statement-breakpoint
-- An author whose role has since changed to teacher is only an assignee.
CREATE TRIGGER limit_assignee_update BEFORE UPDATE ON action_items FOR EACH ROW
WHEN (row_security_active('action_items'::regclass)
  AND (OLD.author_id <> acting_user_id() OR counsellor_school_id() IS NULL))
EXECUTE FUNCTION limit_updated_columns('done', 'done_at');
--> statement-breakpoint
CREATE TRIGGER limit_sender_update BEFORE UPDATE ON meeting_requests FOR EACH ROW
WHEN (OLD.sender_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('reason', 'already_tried');
