CREATE TYPE "public"."case_event_kind" AS ENUM('opened', 'monitoring_started', 'monitoring_stopped', 'closed', 'reopened', 'taken_over', 'report_shared', 'report_withdrawn');--> statement-breakpoint
CREATE TYPE "public"."case_status" AS ENUM('open', 'monitoring', 'closed');--> statement-breakpoint
CREATE TYPE "public"."meeting_attendee" AS ENUM('student', 'parent', 'teacher', 'other');--> statement-breakpoint
CREATE TABLE "action_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"assignee_id" uuid NOT NULL,
	"text" text NOT NULL,
	"due_date" date,
	"done" boolean DEFAULT false NOT NULL,
	"done_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "action_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "case_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "case_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"kind" "case_event_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "case_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "case_status" DEFAULT 'open' NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"opening_number" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "cases_id_student_id_unique" UNIQUE("id","student_id")
);
--> statement-breakpoint
ALTER TABLE "cases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "meetings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"case_id" uuid,
	"author_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"duration_minutes" integer,
	"topic" text DEFAULT '' NOT NULL,
	"attendees" "meeting_attendee"[] DEFAULT '{}' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "meetings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_shares" (
	"report_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"shared_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "report_shares_report_id_recipient_id_pk" PRIMARY KEY("report_id","recipient_id")
);
--> statement-breakpoint
ALTER TABLE "report_shares" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "case_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "finalised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "case_opening_number" integer;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "case_fk" FOREIGN KEY ("case_id","student_id") REFERENCES "public"."cases"("id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_items" ADD CONSTRAINT "assignee_fk" FOREIGN KEY ("assignee_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "case_fk" FOREIGN KEY ("case_id","student_id") REFERENCES "public"."cases"("id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_events" ADD CONSTRAINT "actor_fk" FOREIGN KEY ("actor_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "owner_fk" FOREIGN KEY ("owner_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "case_fk" FOREIGN KEY ("case_id","student_id") REFERENCES "public"."cases"("id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "report_shares_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_shares" ADD CONSTRAINT "recipient_fk" FOREIGN KEY ("recipient_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "action_items_case_id_index" ON "action_items" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "action_items_student_id_index" ON "action_items" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "action_items_assignee_id_index" ON "action_items" USING btree ("assignee_id") WHERE not "action_items"."done";--> statement-breakpoint
CREATE INDEX "case_events_case_id_index" ON "case_events" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "case_events_student_id_index" ON "case_events" USING btree ("student_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_case_per_student" ON "cases" USING btree ("student_id") WHERE "cases"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "cases_student_id_index" ON "cases" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "cases_school_id_status_index" ON "cases" USING btree ("school_id","status");--> statement-breakpoint
CREATE INDEX "meetings_student_id_at_index" ON "meetings" USING btree ("student_id","at");--> statement-breakpoint
CREATE INDEX "meetings_author_id_at_index" ON "meetings" USING btree ("author_id","at");--> statement-breakpoint
CREATE INDEX "meetings_case_id_index" ON "meetings" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "report_shares_recipient_id_index" ON "report_shares" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "report_shares_student_id_index" ON "report_shares" USING btree ("student_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "case_fk" FOREIGN KEY ("case_id","student_id") REFERENCES "public"."cases"("id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_case_id_index" ON "reports" USING btree ("case_id") WHERE "reports"."case_id" is not null;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "single_source" CHECK ("reports"."platform_id" is null or "reports"."case_id" is null);--> statement-breakpoint
CREATE POLICY "insert" ON "reports" AS PERMISSIVE FOR INSERT TO public WITH CHECK (((("reports"."author_id" = (select acting_user_id()) and "reports"."school_id" = (select counsellor_school_id())) and "reports"."case_id" is not null) and "reports"."status" = 'draft'));--> statement-breakpoint
CREATE POLICY "update" ON "reports" AS PERMISSIVE FOR UPDATE TO public USING (((("reports"."author_id" = (select acting_user_id()) and "reports"."school_id" = (select counsellor_school_id())) and "reports"."case_id" is not null) and "reports"."status" = 'draft')) WITH CHECK ((("reports"."author_id" = (select acting_user_id()) and "reports"."school_id" = (select counsellor_school_id())) and "reports"."case_id" is not null));--> statement-breakpoint
CREATE POLICY "delete" ON "reports" AS PERMISSIVE FOR DELETE TO public USING (((("reports"."author_id" = (select acting_user_id()) and "reports"."school_id" = (select counsellor_school_id())) and "reports"."case_id" is not null) and "reports"."status" = 'draft'));--> statement-breakpoint
CREATE POLICY "select" ON "action_items" AS PERMISSIVE FOR SELECT TO public USING (("action_items"."school_id" = (select counsellor_school_id()) or ("action_items"."assignee_id" = (select acting_user_id()) and "action_items"."student_id" in (select taught_student_ids()))));--> statement-breakpoint
CREATE POLICY "insert" ON "action_items" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("action_items"."author_id" = (select acting_user_id()) and "action_items"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "update" ON "action_items" AS PERMISSIVE FOR UPDATE TO public USING ((("action_items"."author_id" = (select acting_user_id()) and "action_items"."school_id" = (select counsellor_school_id())) or ("action_items"."assignee_id" = (select acting_user_id()) and "action_items"."student_id" in (select taught_student_ids())) or ("action_items"."assignee_id" = (select acting_user_id()) and "action_items"."school_id" = (select counsellor_school_id())) or exists (select from "cases" where "cases"."id" = "action_items"."case_id" and "cases"."owner_id" = (select acting_user_id())))) WITH CHECK ((("action_items"."author_id" = (select acting_user_id()) and "action_items"."school_id" = (select counsellor_school_id())) or ("action_items"."assignee_id" = (select acting_user_id()) and "action_items"."student_id" in (select taught_student_ids())) or ("action_items"."assignee_id" = (select acting_user_id()) and "action_items"."school_id" = (select counsellor_school_id())) or exists (select from "cases" where "cases"."id" = "action_items"."case_id" and "cases"."owner_id" = (select acting_user_id()))));--> statement-breakpoint
CREATE POLICY "delete" ON "action_items" AS PERMISSIVE FOR DELETE TO public USING (("action_items"."author_id" = (select acting_user_id()) and "action_items"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "case_events" AS PERMISSIVE FOR SELECT TO public USING ("case_events"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "case_events" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("case_events"."actor_id" = (select acting_user_id()) and "case_events"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "cases" AS PERMISSIVE FOR SELECT TO public USING ("cases"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "cases" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((("cases"."owner_id" = (select acting_user_id()) and "cases"."school_id" = (select counsellor_school_id())) and "cases"."status" = 'open'));--> statement-breakpoint
CREATE POLICY "update" ON "cases" AS PERMISSIVE FOR UPDATE TO public USING ("cases"."school_id" = (select counsellor_school_id())) WITH CHECK (("cases"."owner_id" = (select acting_user_id()) and "cases"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "meetings" AS PERMISSIVE FOR SELECT TO public USING ("meetings"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "meetings" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("meetings"."author_id" = (select acting_user_id()) and "meetings"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "update" ON "meetings" AS PERMISSIVE FOR UPDATE TO public USING (("meetings"."author_id" = (select acting_user_id()) and "meetings"."school_id" = (select counsellor_school_id()))) WITH CHECK (("meetings"."author_id" = (select acting_user_id()) and "meetings"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "delete" ON "meetings" AS PERMISSIVE FOR DELETE TO public USING (("meetings"."author_id" = (select acting_user_id()) and "meetings"."school_id" = (select counsellor_school_id())));--> statement-breakpoint
CREATE POLICY "select" ON "report_shares" AS PERMISSIVE FOR SELECT TO public USING ("report_shares"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
CREATE POLICY "insert" ON "report_shares" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("report_shares"."school_id" = (select counsellor_school_id()) and "report_shares"."recipient_id" in (select family_member_ids("report_shares"."student_id")) and exists (select from "reports" where "reports"."id" = "report_shares"."report_id" and "reports"."student_id" = "report_shares"."student_id" and "reports"."case_id" is not null and "reports"."status" = 'final')));--> statement-breakpoint
CREATE POLICY "delete" ON "report_shares" AS PERMISSIVE FOR DELETE TO public USING ("report_shares"."school_id" = (select counsellor_school_id()));--> statement-breakpoint
ALTER POLICY "select" ON "reports" TO public USING (("reports"."school_id" = (select counsellor_school_id()) or ("reports"."student_id" in (select related_student_ids()) and ("reports"."case_id" is null or "reports"."id" in (select shared_report_ids())))));