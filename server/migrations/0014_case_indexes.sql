DROP INDEX "action_items_assignee_id_index";--> statement-breakpoint
CREATE INDEX "action_items_assignee_id_done_index" ON "action_items" USING btree ("assignee_id","done");--> statement-breakpoint
CREATE INDEX "meetings_school_id_student_id_at_index" ON "meetings" USING btree ("school_id","student_id","at");