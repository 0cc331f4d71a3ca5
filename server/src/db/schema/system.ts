import { bigint, integer, pgTable, text, varchar } from "drizzle-orm/pg-core";

/** One row, which ties the database to the `APP_SECRET` that keyed its hashes. */
export const installation = pgTable("installation", {
  secretFingerprint: text().primaryKey(),
}).enableRLS();

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
}).enableRLS();
