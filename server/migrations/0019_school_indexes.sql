CREATE INDEX "alert_recipients_school_id_index" ON "alert_recipients" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "enrolments_school_id_index" ON "enrolments" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "users_deletion_status_index" ON "users" USING btree ("deletion_status");--> statement-breakpoint
CREATE INDEX "survey_answers_school_id_index" ON "survey_answers" USING btree ("school_id");