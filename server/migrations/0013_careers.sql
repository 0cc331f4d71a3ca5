CREATE TYPE "public"."study_level" AS ENUM('basic', 'secondary', 'vocational', 'degree', 'postgraduate');--> statement-breakpoint
CREATE TABLE "career_preferences" (
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"ratings" jsonb NOT NULL,
	CONSTRAINT "career_preferences_student_id_pk" PRIMARY KEY("student_id")
);
--> statement-breakpoint
ALTER TABLE "career_preferences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "catalogue_releases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "catalogue_releases_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"credit" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "catalogue_releases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "occupations" (
	"code" text PRIMARY KEY NOT NULL,
	"release_id" uuid NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"tasks" jsonb NOT NULL,
	"study_level" "study_level",
	"interests" jsonb,
	"traits" jsonb,
	"related_codes" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "occupations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "saved_careers" (
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"occupation_code" text NOT NULL,
	CONSTRAINT "saved_careers_student_id_occupation_code_pk" PRIMARY KEY("student_id","occupation_code")
);
--> statement-breakpoint
ALTER TABLE "saved_careers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "career_preferences" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occupations" ADD CONSTRAINT "occupations_release_id_catalogue_releases_id_fk" FOREIGN KEY ("release_id") REFERENCES "public"."catalogue_releases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_careers" ADD CONSTRAINT "saved_careers_occupation_code_occupations_code_fk" FOREIGN KEY ("occupation_code") REFERENCES "public"."occupations"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_careers" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "select" ON "career_preferences" AS PERMISSIVE FOR SELECT TO public USING (("career_preferences"."school_id" = (select counsellor_school_id()) or "career_preferences"."student_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "insert" ON "career_preferences" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("career_preferences"."student_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "update" ON "career_preferences" AS PERMISSIVE FOR UPDATE TO public USING ("career_preferences"."student_id" = (select acting_user_id())) WITH CHECK ("career_preferences"."student_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "delete" ON "career_preferences" AS PERMISSIVE FOR DELETE TO public USING ("career_preferences"."student_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "select" ON "catalogue_releases" AS PERMISSIVE FOR SELECT TO public USING ((select acting_user_id()) is not null);--> statement-breakpoint
CREATE POLICY "select" ON "occupations" AS PERMISSIVE FOR SELECT TO public USING ((select acting_user_id()) is not null);--> statement-breakpoint
CREATE POLICY "select" ON "saved_careers" AS PERMISSIVE FOR SELECT TO public USING (("saved_careers"."school_id" = (select counsellor_school_id()) or "saved_careers"."student_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "insert" ON "saved_careers" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("saved_careers"."student_id" = (select acting_user_id()));--> statement-breakpoint
CREATE POLICY "delete" ON "saved_careers" AS PERMISSIVE FOR DELETE TO public USING ("saved_careers"."student_id" = (select acting_user_id()));