import { classEndpoints } from "@waymark/contract/classes";

import { buildSinglePage } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { listStudentsWithRisk } from "../students/risk.queries";
import { isEnrolledIn, listClasses, listTeacherIds, requireClass } from "./classes.queries";

export const classRoutes = [
  defineRoute(classEndpoints.listClasses, async ({ actor }) =>
    buildSinglePage(await listClasses(actor)),
  ),

  defineRoute(classEndpoints.getClass, async ({ actor, params: { id } }) => {
    const [schoolClass, teacherIds, students] = await Promise.all([
      requireClass(id),
      listTeacherIds(id),
      listStudentsWithRisk(actor, isEnrolledIn(id)),
    ]);
    return { ...schoolClass, teacherIds, students };
  }),
];
