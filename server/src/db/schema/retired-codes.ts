import { pgTable, text } from "drizzle-orm/pg-core";

/** Privacy codes that a reissue replaced. A roster that still lists one must not restore it. */
export const retiredCodes = pgTable("retired_codes", {
  codeHash: text().primaryKey(),
}).enableRLS();
