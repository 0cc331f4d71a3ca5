import * as z from "zod";

export const casesSectionSchema = z.object({});
export type CasesSectionData = z.infer<typeof casesSectionSchema>;
