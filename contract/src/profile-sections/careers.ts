import * as z from "zod";

export const careersSectionSchema = z.object({});
export type CareersSectionData = z.infer<typeof careersSectionSchema>;
