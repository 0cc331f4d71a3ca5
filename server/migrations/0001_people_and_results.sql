CREATE TYPE "public"."audit_kind" AS ENUM('sign_in', 'sign_in_refused', 'request_refused', 'profile_opened', 'case_opened');--> statement-breakpoint
CREATE TYPE "public"."contact_channel" AS ENUM('sms', 'email');--> statement-breakpoint
CREATE TYPE "public"."deletion_status" AS ENUM('none', 'pending', 'done');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'tr');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('student', 'parent', 'teacher', 'counsellor');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('draft', 'final');--> statement-breakpoint
CREATE TYPE "public"."test_kind" AS ENUM('personality', 'sel', 'interests');--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"kind" "audit_kind" NOT NULL,
	"actor_id" uuid NOT NULL,
	"subject_id" uuid,
	"detail" text
);
--> statement-breakpoint
ALTER TABLE "audit_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"otp_hash" text,
	"otp_expires_at" timestamp (3) with time zone,
	"send_times" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"failure_count" smallint DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "sign_in_states" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"platform_id" text NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "classes_platform_id_unique" UNIQUE("platform_id"),
	CONSTRAINT "classes_id_school_id_unique" UNIQUE("id","school_id")
);
--> statement-breakpoint
ALTER TABLE "classes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "enrolments" (
	"class_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	CONSTRAINT "enrolments_class_id_user_id_pk" PRIMARY KEY("class_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "enrolments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "parent_links" (
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"blocked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "parent_links_parent_id_student_id_pk" PRIMARY KEY("parent_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "parent_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"platform_id" text NOT NULL,
	"name" text NOT NULL,
	"active" boolean NOT NULL,
	"agreement_ends" date NOT NULL,
	"time_zone" text NOT NULL,
	"country" text NOT NULL,
	"contact_email" text NOT NULL,
	"grade_scale" numeric DEFAULT 100 NOT NULL,
	"pass_mark" numeric,
	"pass_mark_percent" numeric GENERATED ALWAYS AS (coalesce(pass_mark * 100 / grade_scale, 50)) STORED NOT NULL,
	"urgent_help" text,
	CONSTRAINT "schools_platform_id_unique" UNIQUE("platform_id")
);
--> statement-breakpoint
ALTER TABLE "schools" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "student_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"school_id" uuid NOT NULL,
	"grade_level" smallint,
	"birth_year" smallint,
	"class_id" uuid,
	CONSTRAINT "student_profiles_user_id_school_id_unique" UNIQUE("user_id","school_id"),
	CONSTRAINT "grade_level_range" CHECK ("student_profiles"."grade_level" between 5 and 12)
);
--> statement-breakpoint
ALTER TABLE "student_profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"school_id" uuid NOT NULL,
	"platform_id" text NOT NULL,
	"role" "user_role" NOT NULL,
	"privacy_code_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"phone" text,
	"contact_channel" "contact_channel" DEFAULT 'email' NOT NULL,
	"locale" "locale" DEFAULT 'en' NOT NULL,
	"locale_chosen" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"deletion_status" "deletion_status" DEFAULT 'none' NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_platform_id_unique" UNIQUE("platform_id"),
	CONSTRAINT "users_privacy_code_hash_unique" UNIQUE("privacy_code_hash"),
	CONSTRAINT "users_id_school_id_unique" UNIQUE("id","school_id")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"platform_id" text,
	"author_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"status" "report_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_platform_id_unique" UNIQUE("platform_id")
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "risk_snapshots" (
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"date" date NOT NULL,
	"attendance" numeric,
	"grade_avg" numeric,
	"imported_sel_avg" numeric,
	"tested_sel_avg" numeric,
	"imported_index" numeric,
	"sel_avg" numeric GENERATED ALWAYS AS (coalesce(imported_sel_avg, tested_sel_avg)) STORED,
	"index" smallint GENERATED ALWAYS AS (round(coalesce(imported_index, 100 - (0.4 * attendance + 0.4 * grade_avg + 0.2 * coalesce(imported_sel_avg, tested_sel_avg))))) STORED,
	CONSTRAINT "risk_snapshots_student_id_date_pk" PRIMARY KEY("student_id","date")
);
--> statement-breakpoint
ALTER TABLE "risk_snapshots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "test_results" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"kind" "test_kind" NOT NULL,
	"taken_at" date NOT NULL,
	"scores" jsonb NOT NULL,
	CONSTRAINT "test_results_sitting_unique" UNIQUE("student_id","kind","taken_at")
);
--> statement-breakpoint
ALTER TABLE "test_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "installation" (
	"secret_fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "installation" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_states" ADD CONSTRAINT "sign_in_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "class_fk" FOREIGN KEY ("class_id","school_id") REFERENCES "public"."classes"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "user_fk" FOREIGN KEY ("user_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_fk" FOREIGN KEY ("parent_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "student_profiles" ADD CONSTRAINT "user_fk" FOREIGN KEY ("user_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "student_profiles" ADD CONSTRAINT "class_fk" FOREIGN KEY ("class_id","school_id") REFERENCES "public"."classes"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_snapshots" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_subject_id_index" ON "audit_events" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "audit_events_actor_id_index" ON "audit_events" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "classes_school_id_index" ON "classes" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "enrolments_user_id_index" ON "enrolments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "parent_links_student_id_index" ON "parent_links" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "student_profiles_school_id_index" ON "student_profiles" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "users_school_id_role_index" ON "users" USING btree ("school_id","role");--> statement-breakpoint
CREATE INDEX "reports_student_id_created_at_index" ON "reports" USING btree ("student_id","created_at");--> statement-breakpoint
CREATE POLICY "insert" ON "audit_events" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("audit_events"."actor_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "select" ON "sessions" AS PERMISSIVE FOR SELECT TO public USING ("sessions"."user_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "update" ON "sessions" AS PERMISSIVE FOR UPDATE TO public USING ("sessions"."user_id" = (select acting_user_id())) WITH CHECK ("sessions"."user_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "delete" ON "sessions" AS PERMISSIVE FOR DELETE TO public USING ("sessions"."user_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "select" ON "classes" AS PERMISSIVE FOR SELECT TO public USING (("classes"."school_id" = (select counsellor_school_id()) or "classes"."id" in (select taught_class_ids()) or "classes"."id" in (select related_home_class_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "enrolments" AS PERMISSIVE FOR SELECT TO public USING (("enrolments"."school_id" = (select counsellor_school_id()) or "enrolments"."class_id" in (select taught_class_ids()) or "enrolments"."user_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "select" ON "parent_links" AS PERMISSIVE FOR SELECT TO public USING (("parent_links"."school_id" = (select counsellor_school_id()) or ("parent_links"."parent_id" = (select acting_user_id()) and "parent_links"."student_id" in (select linked_student_ids()))));--> statement-breakpoint
CREATE POLICY "select" ON "schools" AS PERMISSIVE FOR SELECT TO public USING ("schools"."id" = (select acting_school_id()));--> statement-breakpoint
CREATE POLICY "select" ON "student_profiles" AS PERMISSIVE FOR SELECT TO public USING (("student_profiles"."school_id" = (select counsellor_school_id()) or "student_profiles"."user_id" in (select related_student_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "users" AS PERMISSIVE FOR SELECT TO public USING (("users"."school_id" = (select counsellor_school_id()) or "users"."id" in (select related_student_ids()) or "users"."id" = (select acting_user_id()) or ("users"."role" in ('teacher', 'counsellor') and "users"."school_id" = (select acting_school_id()))));--> statement-breakpoint
CREATE POLICY "update" ON "users" AS PERMISSIVE FOR UPDATE TO public USING ("users"."id" = (select acting_user_id())) WITH CHECK ("users"."id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "select" ON "reports" AS PERMISSIVE FOR SELECT TO public USING (("reports"."school_id" = (select counsellor_school_id()) or "reports"."student_id" in (select related_student_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "risk_snapshots" AS PERMISSIVE FOR SELECT TO public USING (("risk_snapshots"."school_id" = (select counsellor_school_id()) or "risk_snapshots"."student_id" in (select related_student_ids())));--> statement-breakpoint
CREATE POLICY "select" ON "test_results" AS PERMISSIVE FOR SELECT TO public USING (("test_results"."school_id" = (select counsellor_school_id()) or "test_results"."student_id" in (select related_student_ids())));