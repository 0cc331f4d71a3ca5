-- Refuses an update that changes any column other than those named in the trigger's arguments.
CREATE FUNCTION limit_updated_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF to_jsonb(NEW) - TG_ARGV <> to_jsonb(OLD) - TG_ARGV THEN
    RAISE insufficient_privilege
      USING MESSAGE = format('the acting user can change only %s', array_to_string(TG_ARGV, ', '));
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER limit_student_update BEFORE UPDATE ON tasks
FOR EACH ROW WHEN (OLD.student_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('status', 'student_note', 'done_at', 'version');
--> statement-breakpoint
CREATE TRIGGER limit_author_update BEFORE UPDATE ON tasks
FOR EACH ROW WHEN (OLD.author_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('kind', 'title', 'detail', 'due_date', 'version');
--> statement-breakpoint
CREATE TRIGGER limit_author_update BEFORE UPDATE ON alerts
FOR EACH ROW WHEN (OLD.from_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('kind', 'title', 'text', 'version');
--> statement-breakpoint
CREATE TRIGGER limit_parent_update BEFORE UPDATE ON alert_recipients
FOR EACH ROW WHEN (OLD.parent_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('read_at', 'acknowledged_at');
--> statement-breakpoint
CREATE TRIGGER limit_author_update BEFORE UPDATE ON surveys
FOR EACH ROW WHEN (OLD.author_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('open_from', 'open_to', 'version');
--> statement-breakpoint
CREATE TRIGGER limit_parent_update BEFORE UPDATE ON survey_answers
FOR EACH ROW WHEN (OLD.parent_id = acting_user_id())
EXECUTE FUNCTION limit_updated_columns('games', 'social', 'video', 'study', 'bedtime_use', 'submitted_at');
--> statement-breakpoint
-- Only the author is bound: a student can finish a task after its case has closed.
CREATE TRIGGER require_case_not_closed AFTER INSERT OR UPDATE OR DELETE ON tasks
FOR EACH ROW WHEN (counsellor_school_id() IS NOT NULL) EXECUTE FUNCTION require_case_not_closed();
--> statement-breakpoint
CREATE TRIGGER require_case_not_closed AFTER INSERT OR UPDATE OR DELETE ON alerts
FOR EACH ROW WHEN (counsellor_school_id() IS NOT NULL) EXECUTE FUNCTION require_case_not_closed();
--> statement-breakpoint
CREATE FUNCTION keep_first_receipt_times() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.read_at := coalesce(OLD.read_at, NEW.read_at);
  NEW.acknowledged_at := coalesce(OLD.acknowledged_at, NEW.acknowledged_at);
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER keep_first_receipt_times BEFORE UPDATE ON alert_recipients
FOR EACH ROW WHEN (OLD.parent_id = acting_user_id()) EXECUTE FUNCTION keep_first_receipt_times();
--> statement-breakpoint
-- An acknowledgement applies only to the content that the parent read.
CREATE FUNCTION clear_receipt_times() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE alert_recipients SET read_at = NULL, acknowledged_at = NULL WHERE alert_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER clear_receipt_times AFTER UPDATE ON alerts
FOR EACH ROW WHEN ((NEW.kind, NEW.title, NEW.text) <> (OLD.kind, OLD.title, OLD.text))
EXECUTE FUNCTION clear_receipt_times();
