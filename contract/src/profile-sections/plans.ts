import * as z from "zod";

import { planSummarySchema } from "../plans";

export const plansSectionSchema = z.object({ items: z.array(planSummarySchema) });
export type PlansSectionData = z.infer<typeof plansSectionSchema>;
