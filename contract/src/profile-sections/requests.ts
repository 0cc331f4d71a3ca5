import * as z from "zod";

export const requestsSectionSchema = z.object({});
export type RequestsSectionData = z.infer<typeof requestsSectionSchema>;
