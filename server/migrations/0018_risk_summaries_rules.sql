CREATE FUNCTION rebuild_risk_summaries(student_ids uuid[]) RETURNS void LANGUAGE sql
SET search_path = public, pg_temp AS $$
  DELETE FROM risk_summaries WHERE student_id = ANY (student_ids);

  INSERT INTO risk_summaries (student_id, school_id, recent, dates, indexes)
  SELECT profile.user_id, profile.school_id,
    array_to_json(ARRAY(
      SELECT latest FROM (
        SELECT index, attendance, grade_avg AS "gradeAvg", sel_avg AS "selAvg"
        FROM risk_snapshots WHERE student_id = profile.user_id ORDER BY date DESC LIMIT 2
      ) AS latest
    )),
    history.dates, history.indexes
  FROM student_profiles AS profile, LATERAL (
    SELECT array_agg(date ORDER BY date) AS dates, array_agg(index ORDER BY date) AS indexes
    FROM risk_snapshots WHERE student_id = profile.user_id
  ) AS history
  WHERE profile.user_id = ANY (student_ids) AND history.dates IS NOT NULL
  ORDER BY profile.school_id;
$$;
--> statement-breakpoint
CREATE FUNCTION summarise_changed_snapshots() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM rebuild_risk_summaries(ARRAY(SELECT DISTINCT student_id FROM changed));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER summarise_inserts AFTER INSERT ON risk_snapshots REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION summarise_changed_snapshots();
--> statement-breakpoint
CREATE TRIGGER summarise_updates AFTER UPDATE ON risk_snapshots REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION summarise_changed_snapshots();
--> statement-breakpoint
CREATE TRIGGER summarise_deletes AFTER DELETE ON risk_snapshots REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION summarise_changed_snapshots();
--> statement-breakpoint
SELECT rebuild_risk_summaries(ARRAY(SELECT user_id FROM student_profiles));
