import * as z from "zod";

import { alertSchema } from "../alerts";
import { screenTimePointSchema, surveySchema } from "../surveys";
import { taskSchema } from "../tasks";

export const familySectionSchema = z.object({
  latestTasks: z.array(taskSchema),
  latestAlerts: z.array(alertSchema),
  latestSurveys: z.array(surveySchema),
  /** Oldest first. */
  screenTime: z.array(screenTimePointSchema),
});
export type FamilySectionData = z.infer<typeof familySectionSchema>;
