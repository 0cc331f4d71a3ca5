CREATE TYPE "public"."plan_status" AS ENUM('active', 'ended');--> statement-breakpoint
CREATE TYPE "public"."review_outcome" AS ENUM('met', 'improving', 'unchanged', 'worse');--> statement-breakpoint
CREATE TABLE "plan_reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plan_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"plan_version" integer NOT NULL,
	"reviewed_on" date NOT NULL,
	"outcome" "review_outcome" NOT NULL,
	"note" text NOT NULL,
	"next_review_date" date
);
--> statement-breakpoint
ALTER TABLE "plan_reviews" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "support_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"goals" text NOT NULL,
	"interventions" jsonb NOT NULL,
	"status" "plan_status" DEFAULT 'active' NOT NULL,
	"started_on" date NOT NULL,
	"review_date" date NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "support_plans_student_id_id_unique" UNIQUE("student_id","id")
);
--> statement-breakpoint
ALTER TABLE "support_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "plan_reviews" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_reviews" ADD CONSTRAINT "plan_fk" FOREIGN KEY ("student_id","plan_id") REFERENCES "public"."support_plans"("student_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_plans" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_plans" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plan_reviews_student_id_plan_id_index" ON "plan_reviews" USING btree ("student_id","plan_id");--> statement-breakpoint
CREATE INDEX "support_plans_school_id_status_review_date_index" ON "support_plans" USING btree ("school_id","status","review_date");--> statement-breakpoint
CREATE INDEX "support_plans_author_id_review_date_index" ON "support_plans" USING btree ("author_id","review_date");--> statement-breakpoint
CREATE POLICY "select" ON "plan_reviews" AS PERMISSIVE FOR SELECT TO public USING (("plan_reviews"."school_id" = (select counsellor_school_id()) or "plan_reviews"."student_id" in (select taught_student_ids())));--> statement-breakpoint
CREATE POLICY "insert" ON "plan_reviews" AS PERMISSIVE FOR INSERT TO public WITH CHECK (exists (select from "support_plans" where "support_plans"."id" = "plan_reviews"."plan_id" and "support_plans"."author_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "update" ON "plan_reviews" AS PERMISSIVE FOR UPDATE TO public USING (exists (select from "support_plans" where "support_plans"."id" = "plan_reviews"."plan_id" and "support_plans"."author_id" = (select acting_user_id()))) WITH CHECK (exists (select from "support_plans" where "support_plans"."id" = "plan_reviews"."plan_id" and "support_plans"."author_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "select" ON "support_plans" AS PERMISSIVE FOR SELECT TO public USING (("support_plans"."school_id" = (select counsellor_school_id()) or "support_plans"."student_id" in (select taught_student_ids())));--> statement-breakpoint
CREATE POLICY "insert" ON "support_plans" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("support_plans"."author_id" = (select acting_user_id()) and ("support_plans"."school_id" = (select counsellor_school_id()) or "support_plans"."student_id" in (select taught_student_ids()))));--> statement-breakpoint
CREATE POLICY "update" ON "support_plans" AS PERMISSIVE FOR UPDATE TO public USING (("support_plans"."author_id" = (select acting_user_id()) and ("support_plans"."school_id" = (select counsellor_school_id()) or "support_plans"."student_id" in (select taught_student_ids())))) WITH CHECK (("support_plans"."author_id" = (select acting_user_id()) and ("support_plans"."school_id" = (select counsellor_school_id()) or "support_plans"."student_id" in (select taught_student_ids()))));--> statement-breakpoint
CREATE POLICY "delete" ON "support_plans" AS PERMISSIVE FOR DELETE TO public USING (("support_plans"."author_id" = (select acting_user_id()) and ("support_plans"."school_id" = (select counsellor_school_id()) or "support_plans"."student_id" in (select taught_student_ids()))));