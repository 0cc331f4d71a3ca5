import * as z from "zod";

import { catalogueSourceSchema, matchBasisSchema, occupationSummarySchema } from "../careers";

export const careersSectionSchema = z.object({
  topMatches: z.array(occupationSummarySchema),
  savedMatches: z.array(occupationSummarySchema),
  basis: matchBasisSchema.nullable(),
  source: catalogueSourceSchema.nullable(),
});
export type CareersSectionData = z.infer<typeof careersSectionSchema>;
