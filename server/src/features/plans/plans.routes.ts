import { planEndpoints } from "@waymark/contract/plans";
import { rankSupportAreas } from "@waymark/contract/support-areas";

import { supportPlans } from "../../db/schema/plans";
import { defineError, HttpError } from "../../http/errors";
import { buildSinglePage } from "../../http/pagination";
import { deleteRecord, requireRow, updateVersioned } from "../../http/records";
import { defineRoute, defineUnscopedRoute, type Route } from "../../http/route";
import type { AiBoundary } from "../ai/ai-boundary";
import { listStudentScores } from "../ai/scores.queries";
import { listPlans } from "./plan-lists.queries";
import { createPlan, getPlan } from "./plans.queries";
import { recordReview } from "./reviews.queries";

const NEXT_REVIEW_TOO_EARLY = defineError(422, "next_review_too_early", {
  en: "The next review must be after today.",
  tr: "Sonraki değerlendirme bugünden sonra olmalı.",
});

export function createPlanRoutes(aiBoundary: AiBoundary): Route[] {
  return [
    defineRoute(planEndpoints.listPlans, async ({ actor, query }) =>
      buildSinglePage(await listPlans(actor, query.status)),
    ),

    defineRoute(planEndpoints.createPlan, async ({ actor, body }) =>
      getPlan(actor, await createPlan(actor, body)),
    ),

    defineRoute(planEndpoints.getPlan, ({ actor, params }) => getPlan(actor, params.id)),

    defineRoute(planEndpoints.updatePlan, async ({ actor, params, body }) => {
      await updateVersioned(supportPlans, params.id, body);
      return getPlan(actor, params.id);
    }),

    defineRoute(planEndpoints.deletePlan, ({ params }) => deleteRecord(supportPlans, params.id)),

    defineRoute(planEndpoints.reviewPlan, ({ actor, params, body }) => {
      if (body.nextReviewDate !== null && body.nextReviewDate <= actor.today) {
        throw new HttpError(NEXT_REVIEW_TOO_EARLY);
      }
      return recordReview(actor, params.id, body);
    }),

    defineRoute(planEndpoints.listSupportAreas, async ({ actor, params }) => {
      const { scores } = requireRow(await listStudentScores([params.id]));
      return buildSinglePage(rankSupportAreas(scores, actor.passMarkPercent));
    }),

    defineUnscopedRoute(
      planEndpoints.suggestInterventions,
      async ({ actor, body: { studentId }, locale, runInScope }) => {
        const student = await runInScope(async () =>
          requireRow(await listStudentScores([studentId])),
        );
        const reply = await aiBoundary.suggestInterventions({ actorId: actor.id, locale, student });
        return { studentId, ...reply };
      },
    ),
  ];
}
