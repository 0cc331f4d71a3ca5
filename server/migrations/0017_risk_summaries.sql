CREATE TABLE "risk_summaries" (
	"student_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"recent" json NOT NULL,
	"dates" date[] NOT NULL,
	"indexes" smallint[] NOT NULL,
	CONSTRAINT "risk_summaries_student_id_pk" PRIMARY KEY("student_id")
);
--> statement-breakpoint
ALTER TABLE "risk_summaries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "risk_summaries" ADD CONSTRAINT "student_fk" FOREIGN KEY ("student_id","school_id") REFERENCES "public"."student_profiles"("user_id","school_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "risk_summaries_school_id_index" ON "risk_summaries" USING btree ("school_id");--> statement-breakpoint
CREATE POLICY "select" ON "risk_summaries" AS PERMISSIVE FOR SELECT TO public USING (("risk_summaries"."school_id" = (select counsellor_school_id()) or "risk_summaries"."student_id" in (select related_student_ids())));