import * as z from "zod";

import { idSchema } from "./common";

export const linkedParentSchema = z.object({
  studentId: idSchema,
  parentId: idSchema,
  displayName: z.string(),
});
export type LinkedParent = z.infer<typeof linkedParentSchema>;
