CREATE TABLE "set_asides" (
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"until" date,
	"baseline" jsonb NOT NULL,
	CONSTRAINT "set_asides_student_id_pk" PRIMARY KEY("student_id")
);
--> statement-breakpoint
ALTER TABLE "set_asides" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "meeting_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"already_tried" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meeting_requests_id_school_id_unique" UNIQUE("id","school_id")
);
--> statement-breakpoint
ALTER TABLE "meeting_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "request_answers" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"school_id" uuid NOT NULL,
	"meeting_id" uuid,
	"case_id" uuid,
	"closed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "request_answers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "set_asides" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_requests" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_requests" ADD CONSTRAINT "sender_fk" FOREIGN KEY ("sender_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_answers" ADD CONSTRAINT "request_answers_meeting_id_meetings_id_fk" FOREIGN KEY ("meeting_id") REFERENCES "public"."meetings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_answers" ADD CONSTRAINT "request_answers_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_answers" ADD CONSTRAINT "request_fk" FOREIGN KEY ("request_id","school_id") REFERENCES "public"."meeting_requests"("id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "set_asides_school_id_index" ON "set_asides" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "meeting_requests_school_id_created_at_index" ON "meeting_requests" USING btree ("school_id","created_at");--> statement-breakpoint
CREATE INDEX "meeting_requests_sender_id_created_at_index" ON "meeting_requests" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "meeting_requests_student_id_index" ON "meeting_requests" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "request_answers_meeting_id_index" ON "request_answers" USING btree ("meeting_id");--> statement-breakpoint
CREATE INDEX "request_answers_case_id_index" ON "request_answers" USING btree ("case_id");--> statement-breakpoint
CREATE POLICY "select" ON "set_asides" AS PERMISSIVE FOR SELECT TO public USING ("set_asides"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "set_asides" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("set_asides"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "update" ON "set_asides" AS PERMISSIVE FOR UPDATE TO public USING ("set_asides"."school_id" = (select counsellor_school_id())) WITH CHECK ("set_asides"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "delete" ON "set_asides" AS PERMISSIVE FOR DELETE TO public USING ("set_asides"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "select" ON "meeting_requests" AS PERMISSIVE FOR SELECT TO public USING (("meeting_requests"."school_id" = (select counsellor_school_id()) or ("meeting_requests"."sender_id" = (select acting_user_id()) and "meeting_requests"."student_id" in (select related_student_ids()))));--> statement-breakpoint
CREATE POLICY "insert" ON "meeting_requests" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("meeting_requests"."sender_id" = (select acting_user_id()) and "meeting_requests"."student_id" in (select related_student_ids())));--> statement-breakpoint
CREATE POLICY "update" ON "meeting_requests" AS PERMISSIVE FOR UPDATE TO public USING (("meeting_requests"."sender_id" = (select acting_user_id()) and "meeting_requests"."student_id" in (select related_student_ids()))) WITH CHECK (("meeting_requests"."sender_id" = (select acting_user_id()) and "meeting_requests"."student_id" in (select related_student_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "request_answers" AS PERMISSIVE FOR SELECT TO public USING ("request_answers"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "request_answers" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("request_answers"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "update" ON "request_answers" AS PERMISSIVE FOR UPDATE TO public USING ("request_answers"."school_id" = (select counsellor_school_id())) WITH CHECK ("request_answers"."school_id" = (select counsellor_school_id()));