import { careerEndpoints } from "@waymark/contract/careers";

import { defineRoute } from "../../http/route";
import { requireStudent } from "../students/students.queries";
import { deleteRatings, removeCareer, saveCareer, saveRatings } from "./careers.queries";
import { getCareer, listCareers } from "./careers.service";

// Only students may write, and `requireStudent` accepts no id of theirs but their own.
export const careerRoutes = [
  defineRoute(careerEndpoints.listCareers, async ({ params, locale }) => {
    await requireStudent(params.id);
    return listCareers(params.id, locale);
  }),

  defineRoute(careerEndpoints.getCareer, async ({ params, locale }) => {
    await requireStudent(params.id);
    return getCareer(params.id, params.occupationCode, locale);
  }),

  defineRoute(careerEndpoints.updateCareer, async ({ actor, params, body }) => {
    await requireStudent(params.id);
    if (body.saved) await saveCareer(actor, params.occupationCode);
    else await removeCareer(actor, params.occupationCode);
  }),

  defineRoute(careerEndpoints.savePreferences, async ({ actor, params, body }) => {
    await requireStudent(params.id);
    await saveRatings(actor, body.ratings);
  }),

  defineRoute(careerEndpoints.resetPreferences, async ({ actor, params }) => {
    await requireStudent(params.id);
    await deleteRatings(actor);
  }),
];
