import * as z from "zod";

import { meetingRequestSchema } from "../requests";

export const requestsSectionSchema = z.object({
  /** The newest few. A teacher gets only their own referrals. */
  items: z.array(meetingRequestSchema),
  hasMore: z.boolean(),
});
export type RequestsSectionData = z.infer<typeof requestsSectionSchema>;
