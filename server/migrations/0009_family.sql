CREATE TYPE "public"."alert_kind" AS ENUM('recommendation', 'warning');--> statement-breakpoint
CREATE TYPE "public"."batch_kind" AS ENUM('task', 'alert', 'survey');--> statement-breakpoint
CREATE TYPE "public"."task_kind" AS ENUM('task', 'recommendation');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TABLE "alert_recipients" (
	"alert_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "alert_recipients_alert_id_parent_id_pk" PRIMARY KEY("alert_id","parent_id")
);
--> statement-breakpoint
ALTER TABLE "alert_recipients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"batch_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"case_id" uuid,
	"from_id" uuid NOT NULL,
	"kind" "alert_kind" NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "alerts_batch_id_student_id_unique" UNIQUE("batch_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"kind" "batch_kind" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "survey_answers" (
	"survey_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"games" numeric NOT NULL,
	"social" numeric NOT NULL,
	"video" numeric NOT NULL,
	"study" numeric NOT NULL,
	"bedtime_use" boolean NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "survey_answers_survey_id_parent_id_pk" PRIMARY KEY("survey_id","parent_id"),
	CONSTRAINT "survey_hours_range" CHECK (least("survey_answers"."games", "survey_answers"."social", "survey_answers"."video", "survey_answers"."study") >= 0 and "survey_answers"."games" + "survey_answers"."social" + "survey_answers"."video" + "survey_answers"."study" <= 24)
);
--> statement-breakpoint
ALTER TABLE "survey_answers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"batch_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"author_id" uuid NOT NULL,
	"open_from" date NOT NULL,
	"open_to" date NOT NULL,
	CONSTRAINT "surveys_batch_id_student_id_unique" UNIQUE("batch_id","student_id"),
	CONSTRAINT "survey_window_order" CHECK ("surveys"."open_from" <= "surveys"."open_to")
);
--> statement-breakpoint
ALTER TABLE "surveys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"batch_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"case_id" uuid,
	"author_id" uuid NOT NULL,
	"kind" "task_kind" DEFAULT 'task' NOT NULL,
	"title" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"due_date" date,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"student_note" text DEFAULT '' NOT NULL,
	"done_at" timestamp (3) with time zone,
	CONSTRAINT "tasks_batch_id_student_id_unique" UNIQUE("batch_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "tasks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "parent_link_fk" FOREIGN KEY ("parent_id","student_id") REFERENCES "public"."parent_links"("parent_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "case_fk" FOREIGN KEY ("case_id","student_id") REFERENCES "public"."cases"("id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "from_fk" FOREIGN KEY ("from_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "class_fk" FOREIGN KEY ("class_id","school_id") REFERENCES "public"."classes"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_answers" ADD CONSTRAINT "survey_answers_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_answers" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_answers" ADD CONSTRAINT "parent_link_fk" FOREIGN KEY ("parent_id","student_id") REFERENCES "public"."parent_links"("parent_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "case_fk" FOREIGN KEY ("case_id","student_id") REFERENCES "public"."cases"("id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_recipients_parent_id_index" ON "alert_recipients" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "alert_recipients_student_id_index" ON "alert_recipients" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "alerts_student_id_created_at_index" ON "alerts" USING btree ("student_id","created_at");--> statement-breakpoint
CREATE INDEX "alerts_school_id_kind_created_at_index" ON "alerts" USING btree ("school_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "alerts_case_id_index" ON "alerts" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "batches_class_id_created_at_index" ON "batches" USING btree ("class_id","created_at");--> statement-breakpoint
CREATE INDEX "survey_answers_student_id_index" ON "survey_answers" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "survey_answers_parent_id_index" ON "survey_answers" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "surveys_student_id_open_to_index" ON "surveys" USING btree ("student_id","open_to");--> statement-breakpoint
CREATE INDEX "surveys_school_id_open_to_index" ON "surveys" USING btree ("school_id","open_to");--> statement-breakpoint
CREATE INDEX "tasks_student_id_created_at_index" ON "tasks" USING btree ("student_id","created_at");--> statement-breakpoint
CREATE INDEX "tasks_case_id_index" ON "tasks" USING btree ("case_id");--> statement-breakpoint
CREATE POLICY "select" ON "alert_recipients" AS PERMISSIVE FOR SELECT TO public USING ((("alert_recipients"."parent_id" = (select acting_user_id()) and "alert_recipients"."student_id" in (select linked_student_ids())) or "alert_recipients"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "insert" ON "alert_recipients" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((exists (select from "alerts" where "alerts"."id" = "alert_recipients"."alert_id" and "alerts"."student_id" = "alert_recipients"."student_id" and "alerts"."from_id" = (select acting_user_id())) and "alert_recipients"."parent_id" in (select family_member_ids("alert_recipients"."student_id")) and "alert_recipients"."read_at" is null and "alert_recipients"."acknowledged_at" is null));--> statement-breakpoint
CREATE POLICY "update" ON "alert_recipients" AS PERMISSIVE FOR UPDATE TO public USING (("alert_recipients"."parent_id" = (select acting_user_id()) and "alert_recipients"."student_id" in (select linked_student_ids()))) WITH CHECK (("alert_recipients"."parent_id" = (select acting_user_id()) and "alert_recipients"."student_id" in (select linked_student_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "alerts" AS PERMISSIVE FOR SELECT TO public USING (("alerts"."school_id" = (select counsellor_school_id()) or ("alerts"."student_id" in (select linked_student_ids()) and "alerts"."id" in (select received_alert_ids()))));--> statement-breakpoint
CREATE POLICY "insert" ON "alerts" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((("alerts"."from_id" = (select acting_user_id()) and "alerts"."school_id" = (select counsellor_school_id())) and ("alerts"."batch_id" is null or exists (select from "batches" where "batches"."id" = "alerts"."batch_id" and "batches"."author_id" = (select acting_user_id())))));--> statement-breakpoint
CREATE POLICY "update" ON "alerts" AS PERMISSIVE FOR UPDATE TO public USING (("alerts"."from_id" = (select acting_user_id()) and "alerts"."school_id" = (select counsellor_school_id()))) WITH CHECK (("alerts"."from_id" = (select acting_user_id()) and "alerts"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "delete" ON "alerts" AS PERMISSIVE FOR DELETE TO public USING (("alerts"."from_id" = (select acting_user_id()) and "alerts"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "batches" AS PERMISSIVE FOR SELECT TO public USING ("batches"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "batches" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("batches"."author_id" = (select acting_user_id()) and "batches"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "delete" ON "batches" AS PERMISSIVE FOR DELETE TO public USING (("batches"."author_id" = (select acting_user_id()) and "batches"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "survey_answers" AS PERMISSIVE FOR SELECT TO public USING ((("survey_answers"."parent_id" = (select acting_user_id()) and "survey_answers"."student_id" in (select linked_student_ids())) or "survey_answers"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "insert" ON "survey_answers" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((("survey_answers"."parent_id" = (select acting_user_id()) and "survey_answers"."student_id" in (select linked_student_ids())) and exists (select from "surveys" where "surveys"."id" = "survey_answers"."survey_id" and "surveys"."student_id" = "survey_answers"."student_id")));--> statement-breakpoint
CREATE POLICY "update" ON "survey_answers" AS PERMISSIVE FOR UPDATE TO public USING (("survey_answers"."parent_id" = (select acting_user_id()) and "survey_answers"."student_id" in (select linked_student_ids()))) WITH CHECK (("survey_answers"."parent_id" = (select acting_user_id()) and "survey_answers"."student_id" in (select linked_student_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "surveys" AS PERMISSIVE FOR SELECT TO public USING (("surveys"."school_id" = (select counsellor_school_id()) or "surveys"."student_id" in (select linked_student_ids())));--> statement-breakpoint
CREATE POLICY "insert" ON "surveys" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((("surveys"."author_id" = (select acting_user_id()) and "surveys"."school_id" = (select counsellor_school_id())) and ("surveys"."batch_id" is null or exists (select from "batches" where "batches"."id" = "surveys"."batch_id" and "batches"."author_id" = (select acting_user_id())))));--> statement-breakpoint
CREATE POLICY "update" ON "surveys" AS PERMISSIVE FOR UPDATE TO public USING (("surveys"."author_id" = (select acting_user_id()) and "surveys"."school_id" = (select counsellor_school_id()))) WITH CHECK (("surveys"."author_id" = (select acting_user_id()) and "surveys"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "delete" ON "surveys" AS PERMISSIVE FOR DELETE TO public USING (("surveys"."author_id" = (select acting_user_id()) and "surveys"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "tasks" AS PERMISSIVE FOR SELECT TO public USING (("tasks"."student_id" = (select acting_user_id()) or "tasks"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "insert" ON "tasks" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((("tasks"."author_id" = (select acting_user_id()) and "tasks"."school_id" = (select counsellor_school_id())) and ("tasks"."batch_id" is null or exists (select from "batches" where "batches"."id" = "tasks"."batch_id" and "batches"."author_id" = (select acting_user_id()))) and "tasks"."status" = 'open' and "tasks"."student_note" = ''));--> statement-breakpoint
CREATE POLICY "update" ON "tasks" AS PERMISSIVE FOR UPDATE TO public USING (("tasks"."student_id" = (select acting_user_id()) or ("tasks"."author_id" = (select acting_user_id()) and "tasks"."school_id" = (select counsellor_school_id())))) WITH CHECK (("tasks"."student_id" = (select acting_user_id()) or ("tasks"."author_id" = (select acting_user_id()) and "tasks"."school_id" = (select counsellor_school_id()))));--> statement-breakpoint
CREATE POLICY "delete" ON "tasks" AS PERMISSIVE FOR DELETE TO public USING (("tasks"."author_id" = (select acting_user_id()) and "tasks"."school_id" = (select counsellor_school_id())));