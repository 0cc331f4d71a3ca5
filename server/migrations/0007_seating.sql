CREATE TYPE "public"."seating_rule_kind" AS ENUM('front', 'together', 'apart', 'pinned', 'blocked');--> statement-breakpoint
CREATE TABLE "seating_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"class_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"rows" smallint NOT NULL,
	"cols" smallint NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "seating_plans_id_school_id_unique" UNIQUE("id","school_id")
);
--> statement-breakpoint
ALTER TABLE "seating_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "seating_rules" (
	"plan_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"kind" "seating_rule_kind" NOT NULL,
	"student_id" uuid,
	"second_student_id" uuid,
	"row" smallint,
	"col" smallint,
	CONSTRAINT "seating_rules_plan_id_position_pk" PRIMARY KEY("plan_id","position"),
	CONSTRAINT "columns_match_kind" CHECK ((("seating_rules"."student_id" is not null) = ("seating_rules"."kind" <> 'blocked') and ("seating_rules"."second_student_id" is not null) = ("seating_rules"."kind" in ('together', 'apart')) and ("seating_rules"."row" is not null) = ("seating_rules"."kind" in ('pinned', 'blocked')) and ("seating_rules"."col" is not null) = ("seating_rules"."row" is not null)))
);
--> statement-breakpoint
ALTER TABLE "seating_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "seating_seats" (
	"plan_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"row" smallint NOT NULL,
	"col" smallint NOT NULL,
	CONSTRAINT "seating_seats_plan_id_row_col_pk" PRIMARY KEY("plan_id","row","col"),
	CONSTRAINT "seating_seats_student_id_plan_id_unique" UNIQUE("student_id","plan_id")
);
--> statement-breakpoint
ALTER TABLE "seating_seats" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "seating_plans" ADD CONSTRAINT "class_fk" FOREIGN KEY ("class_id","school_id") REFERENCES "public"."classes"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_plans" ADD CONSTRAINT "author_fk" FOREIGN KEY ("author_id","school_id") REFERENCES "public"."users"("id","school_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_rules" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_rules" ADD CONSTRAINT "second_student_fk" FOREIGN KEY ("second_student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_rules" ADD CONSTRAINT "plan_fk" FOREIGN KEY ("plan_id","school_id") REFERENCES "public"."seating_plans"("id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_seats" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_seats" ADD CONSTRAINT "plan_fk" FOREIGN KEY ("plan_id","school_id") REFERENCES "public"."seating_plans"("id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "seating_plans_school_id_updated_at_index" ON "seating_plans" USING btree ("school_id","updated_at");--> statement-breakpoint
CREATE INDEX "seating_rules_student_id_index" ON "seating_rules" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "seating_rules_second_student_id_index" ON "seating_rules" USING btree ("second_student_id");--> statement-breakpoint
CREATE POLICY "select" ON "seating_plans" AS PERMISSIVE FOR SELECT TO public USING (("seating_plans"."school_id" = (select counsellor_school_id()) or "seating_plans"."class_id" in (select taught_class_ids())));--> statement-breakpoint
CREATE POLICY "insert" ON "seating_plans" AS PERMISSIVE FOR INSERT TO public WITH CHECK (("seating_plans"."author_id" = (select acting_user_id()) and ("seating_plans"."school_id" = (select counsellor_school_id()) or "seating_plans"."class_id" in (select taught_class_ids()))));--> statement-breakpoint
CREATE POLICY "update" ON "seating_plans" AS PERMISSIVE FOR UPDATE TO public USING (("seating_plans"."author_id" = (select acting_user_id()) and ("seating_plans"."school_id" = (select counsellor_school_id()) or "seating_plans"."class_id" in (select taught_class_ids())))) WITH CHECK (("seating_plans"."author_id" = (select acting_user_id()) and ("seating_plans"."school_id" = (select counsellor_school_id()) or "seating_plans"."class_id" in (select taught_class_ids()))));--> statement-breakpoint
CREATE POLICY "delete" ON "seating_plans" AS PERMISSIVE FOR DELETE TO public USING (("seating_plans"."author_id" = (select acting_user_id()) and ("seating_plans"."school_id" = (select counsellor_school_id()) or "seating_plans"."class_id" in (select taught_class_ids()))));--> statement-breakpoint
CREATE POLICY "select" ON "seating_rules" AS PERMISSIVE FOR SELECT TO public USING (exists (select from "seating_plans" where "seating_plans"."id" = "seating_rules"."plan_id"));--> statement-breakpoint
CREATE POLICY "insert" ON "seating_rules" AS PERMISSIVE FOR INSERT TO public WITH CHECK (exists (select from "seating_plans" where "seating_plans"."id" = "seating_rules"."plan_id" and "seating_plans"."author_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "delete" ON "seating_rules" AS PERMISSIVE FOR DELETE TO public USING (exists (select from "seating_plans" where "seating_plans"."id" = "seating_rules"."plan_id" and "seating_plans"."author_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "select" ON "seating_seats" AS PERMISSIVE FOR SELECT TO public USING (exists (select from "seating_plans" where "seating_plans"."id" = "seating_seats"."plan_id"));--> statement-breakpoint
CREATE POLICY "insert" ON "seating_seats" AS PERMISSIVE FOR INSERT TO public WITH CHECK (exists (select from "seating_plans" where "seating_plans"."id" = "seating_seats"."plan_id" and "seating_plans"."author_id" = (select acting_user_id())));--> statement-breakpoint
CREATE POLICY "delete" ON "seating_seats" AS PERMISSIVE FOR DELETE TO public USING (exists (select from "seating_plans" where "seating_plans"."id" = "seating_seats"."plan_id" and "seating_plans"."author_id" = (select acting_user_id())));