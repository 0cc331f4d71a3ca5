import * as z from "zod";

import { caseSummarySchema } from "../cases";
import { meetingSummarySchema } from "../meetings";

export const casesSectionSchema = z.object({
  cases: z.array(caseSummarySchema),
  latestMeetings: z.array(meetingSummarySchema),
});
export type CasesSectionData = z.infer<typeof casesSectionSchema>;
