CREATE TABLE "retired_codes" (
	"code_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "retired_codes" ENABLE ROW LEVEL SECURITY;