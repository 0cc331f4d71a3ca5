import * as z from "zod";

export const familySectionSchema = z.object({});
export type FamilySectionData = z.infer<typeof familySectionSchema>;
