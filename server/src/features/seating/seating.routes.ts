import { seatingEndpoints } from "@waymark/contract/seating";

import { seatingPlans } from "../../db/schema/seating";
import { createRateLimiter, type RateCounterFactory } from "../../http/rate-limit";
import { deleteRecord } from "../../http/records";
import { defineRoute, defineUnscopedRoute, type Route } from "../../http/route";
import type { AiBoundary } from "../ai/ai-boundary";
import { listStudentScores } from "../ai/scores.queries";
import { requireRoster } from "./roster";
import { arrangeSeats } from "./search";
import { renderSeatingChart } from "./seating-chart";
import {
  createSeatingPlan,
  getSeatingPlan,
  listSeatingPlans,
  updateSeatingPlan,
} from "./seating.queries";

const RATE_WINDOW_SECONDS = 60;

/** Per user, over the CPU-bound calls: the two searches and the chart. */
export const MAX_SEATING_REQUESTS_PER_WINDOW = 60;

export function createSeatingRoutes(
  aiBoundary: AiBoundary,
  createRateCounter: RateCounterFactory,
): Route[] {
  const enforceRateLimit = createRateLimiter(
    createRateCounter("seating", RATE_WINDOW_SECONDS),
    MAX_SEATING_REQUESTS_PER_WINDOW,
  );

  return [
    defineUnscopedRoute(
      seatingEndpoints.suggestSeats,
      async ({ actor, body, locale, runInScope }) => {
        await enforceRateLimit(actor.id);
        const { studentIds, scores } = await runInScope(async () => {
          const roster = await requireRoster(body);
          return { ...roster, scores: await listStudentScores(roster.studentIds) };
        });
        const { seats: aiSeats, sentPayload } = await aiBoundary.suggestSeating({
          actorId: actor.id,
          locale,
          rows: body.rows,
          cols: body.cols,
          students: scores,
        });
        return { seats: await arrangeSeats({ ...body, seats: aiSeats }, studentIds), sentPayload };
      },
    ),

    defineUnscopedRoute(seatingEndpoints.arrangeSeats, async ({ actor, body, runInScope }) => {
      await enforceRateLimit(actor.id);
      const { studentIds } = await runInScope(() => requireRoster(body));
      return { seats: await arrangeSeats(body, studentIds) };
    }),

    defineUnscopedRoute(
      seatingEndpoints.renderChart,
      async ({ actor, body, locale, runInScope }) => {
        await enforceRateLimit(actor.id);
        const roster = await runInScope(() => requireRoster(body));
        return renderSeatingChart(body, roster, locale);
      },
    ),

    defineRoute(seatingEndpoints.listSeatingPlans, ({ actor, query }) =>
      listSeatingPlans(actor, query.cursor),
    ),

    defineRoute(seatingEndpoints.createSeatingPlan, ({ actor, body, now }) =>
      createSeatingPlan(actor, body, now),
    ),

    defineRoute(seatingEndpoints.getSeatingPlan, ({ params }) => getSeatingPlan(params.id)),

    defineRoute(seatingEndpoints.updateSeatingPlan, ({ actor, params, body, now }) =>
      updateSeatingPlan(actor, params.id, body, now),
    ),

    defineRoute(seatingEndpoints.deleteSeatingPlan, ({ params }) =>
      deleteRecord(seatingPlans, params.id),
    ),
  ];
}
