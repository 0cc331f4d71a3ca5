import { classEndpoints } from "@waymark/contract/classes";

import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { getNextReviewDates } from "../plans/plan-lists.queries";
import { listStudentsWithRisk } from "../students/risk.queries";
import { isEnrolledIn, listClasses, listTeacherIds, requireClass } from "./classes.queries";

export const classRoutes = [
  defineRoute(classEndpoints.listClasses, async ({ actor }) =>
    buildSinglePage(await listClasses(actor)),
  ),

  defineRoute(classEndpoints.getClass, async ({ actor, params: { id } }) => {
    const [schoolClass, teacherIds, students, reviewDates] = await Promise.all([
      requireClass(id),
      listTeacherIds(id),
      listStudentsWithRisk(actor, isEnrolledIn(id)),
      getNextReviewDates(id),
    ]);
    return {
      ...schoolClass,
      teacherIds,
      students: students.map((student) => ({
        ...student,
        planReviewDate: reviewDates.get(student.id) ?? null,
      })),
    };
  }),
];
