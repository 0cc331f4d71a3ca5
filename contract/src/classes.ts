import * as z from "zod";

import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  ROLES,
  STAFF_ROLES,
} from "./common";
import { defineEndpoints } from "./endpoint";
import { studentWithRiskSchema } from "./students";

const classSchema = z.object({ id: idSchema, schoolId: idSchema, name: z.string() });

const classSummarySchema = classSchema.extend({
  /** Null for students and parents, who cannot see a class's members. */
  studentCount: z.int().nullable(),
});
export type ClassSummary = z.infer<typeof classSummarySchema>;

const classStudentSchema = studentWithRiskSchema.extend({
  /** The earliest review date among the student's active plans. Null if there is none. */
  planReviewDate: dateSchema.nullable(),
});
export type ClassStudent = z.infer<typeof classStudentSchema>;

export const classEndpoints = defineEndpoints({
  listClasses: {
    method: "get",
    path: "/classes",
    summary: "List every class that the user may see, in one page",
    access: ROLES,
    response: createPageSchema(classSummarySchema),
  },
  getClass: {
    method: "get",
    path: "/classes/:id",
    summary: "Read a class with all its students",
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: classSchema.extend({
      teacherIds: z.array(idSchema),
      students: z.array(classStudentSchema),
    }),
  },
});
