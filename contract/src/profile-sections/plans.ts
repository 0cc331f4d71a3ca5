import * as z from "zod";

export const plansSectionSchema = z.object({});
export type PlansSectionData = z.infer<typeof plansSectionSchema>;
