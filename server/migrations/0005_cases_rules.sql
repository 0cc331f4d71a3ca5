-- Locking: a write to a case's record holds FOR KEY SHARE on the case, and closing holds
-- FOR UPDATE. The two conflict, so whichever comes second waits and then sees the first one's
-- result. Other updates of a case do not conflict with FOR KEY SHARE, so a take-over cannot
-- deadlock with a write to an action item.

CREATE FUNCTION enforce_case_lifecycle() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF (NEW.id, NEW.student_id, NEW.opened_at, NEW.opening_number)
    <> (OLD.id, OLD.student_id, OLD.opened_at, OLD.opening_number) THEN
    RAISE insufficient_privilege USING MESSAGE = 'only the status and owner_id of a case can change';
  END IF;

  IF OLD.status = 'closed' THEN
    IF NEW.status <> 'open' THEN
      RAISE check_violation USING CONSTRAINT = 'case_not_closed', MESSAGE = 'a closed case is read-only';
    END IF;
    NEW.opening_number := OLD.opening_number + 1;
  ELSIF NEW.status = 'closed' THEN
    PERFORM FROM cases WHERE id = OLD.id FOR UPDATE;
    IF OLD.status <> 'monitoring'
      OR EXISTS (SELECT FROM action_items WHERE case_id = OLD.id AND NOT done)
      OR NOT EXISTS (SELECT FROM reports WHERE case_id = OLD.id AND case_opening_number = OLD.opening_number)
    THEN
      RAISE check_violation USING CONSTRAINT = 'case_closable',
        MESSAGE = 'closing requires status monitoring, every action item done and a report finalised since the last opening';
    END IF;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER enforce_lifecycle BEFORE UPDATE ON cases
FOR EACH ROW EXECUTE FUNCTION enforce_case_lifecycle();
--> statement-breakpoint
CREATE FUNCTION transfer_case_work() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE action_items
  SET author_id = NEW.owner_id,
    assignee_id = CASE WHEN assignee_id = OLD.owner_id THEN NEW.owner_id ELSE assignee_id END
  WHERE case_id = NEW.id AND NOT done;
  UPDATE reports SET author_id = NEW.owner_id WHERE case_id = NEW.id AND status = 'draft';
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER transfer_work AFTER UPDATE ON cases
FOR EACH ROW WHEN (NEW.owner_id <> OLD.owner_id) EXECUTE FUNCTION transfer_case_work();
--> statement-breakpoint
-- An AFTER trigger for any table with a case_id column.
CREATE FUNCTION require_case_not_closed() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM cases WHERE id IN (OLD.case_id, NEW.case_id) FOR KEY SHARE;
  IF EXISTS (SELECT FROM cases WHERE id IN (OLD.case_id, NEW.case_id) AND status = 'closed') THEN
    RAISE check_violation USING CONSTRAINT = 'case_not_closed', MESSAGE = 'a closed case is read-only';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- `pg_trigger_depth() = 0` exempts the cascade that erases a student, and transfer_case_work.
CREATE TRIGGER require_case_not_closed AFTER INSERT OR UPDATE OR DELETE ON meetings
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION require_case_not_closed();
--> statement-breakpoint
CREATE TRIGGER require_case_not_closed AFTER INSERT OR UPDATE OR DELETE ON action_items
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION require_case_not_closed();
--> statement-breakpoint
CREATE TRIGGER require_case_not_closed_on_insert AFTER INSERT ON reports
FOR EACH ROW WHEN (NEW.case_id IS NOT NULL) EXECUTE FUNCTION require_case_not_closed();
--> statement-breakpoint
CREATE TRIGGER require_case_not_closed AFTER UPDATE OR DELETE ON reports
FOR EACH ROW WHEN (OLD.case_id IS NOT NULL AND pg_trigger_depth() = 0)
EXECUTE FUNCTION require_case_not_closed();
--> statement-breakpoint
CREATE FUNCTION limit_action_item_update() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE writable_columns text[] := ARRAY['done', 'done_at'];
BEGIN
  IF OLD.author_id = acting_user_id() THEN
    writable_columns := writable_columns || ARRAY['text', 'assignee_id', 'due_date', 'version'];
  END IF;
  IF to_jsonb(NEW) - writable_columns <> to_jsonb(OLD) - writable_columns THEN
    RAISE insufficient_privilege USING MESSAGE = format('the acting user can change only %s', writable_columns);
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER limit_update BEFORE UPDATE ON action_items
FOR EACH ROW WHEN (row_security_active('action_items'::regclass)) EXECUTE FUNCTION limit_action_item_update();
--> statement-breakpoint
CREATE FUNCTION require_assignable_staff() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.assignee_id IS DISTINCT FROM OLD.assignee_id
    AND NEW.assignee_id NOT IN (SELECT assignable_staff_ids(NEW.student_id)) THEN
    RAISE check_violation USING CONSTRAINT = 'assignee_assignable',
      MESSAGE = 'assignee_id must be a counsellor of the school or a teacher of the student';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER require_assignable_staff AFTER INSERT OR UPDATE OF assignee_id ON action_items
FOR EACH ROW EXECUTE FUNCTION require_assignable_staff();
--> statement-breakpoint
CREATE FUNCTION reject_final_report_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = 'a final case report is locked';
END $$;
--> statement-breakpoint
-- The policies already hide a final report from UPDATE. This also stops the database's owner.
CREATE TRIGGER reject_final_update BEFORE UPDATE ON reports
FOR EACH ROW WHEN (OLD.case_id IS NOT NULL AND OLD.status = 'final')
EXECUTE FUNCTION reject_final_report_update();
--> statement-breakpoint
CREATE FUNCTION set_case_opening_number() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.case_opening_number := (SELECT opening_number FROM cases WHERE id = NEW.case_id AND NEW.status = 'final');
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_case_opening_number BEFORE INSERT OR UPDATE ON reports
FOR EACH ROW WHEN (NEW.case_id IS NOT NULL) EXECUTE FUNCTION set_case_opening_number();
