import type { Dependencies } from "../dependencies";
import { createRateCounterFactory } from "../http/rate-limit";
import type { Route } from "../http/route";
import { actionItemRoutes } from "./action-items/action-items.routes";
import { createAiBoundary } from "./ai/ai-boundary";
import { alertRoutes } from "./alerts/alerts.routes";
import { attentionRoutes } from "./attention/attention.routes";
import { createAuthRoutes } from "./auth/auth.routes";
import { createAuthService } from "./auth/auth.service";
import { careerRoutes } from "./careers/careers.routes";
import { caseRoutes } from "./cases/cases.routes";
import { classRoutes } from "./classes/classes.routes";
import { createExportRoutes } from "./exports/exports.routes";
import { batchRoutes } from "./family/batches.routes";
import { familyRoutes } from "./family/family.routes";
import { meRoutes } from "./me/me.routes";
import { meetingRoutes } from "./meetings/meetings.routes";
import { overviewRoutes } from "./overview/overview.routes";
import { createPlanRoutes } from "./plans/plans.routes";
import { createPlatformRoutes } from "./platform/platform.routes";
import { privacyRoutes } from "./privacy/privacy.routes";
import { profileRoutes } from "./profile/profile.routes";
import { createReadinessRoutes } from "./readiness/readiness.routes";
import { reportRoutes } from "./reports/reports.routes";
import { requestRoutes } from "./requests/requests.routes";
import { createSeatingRoutes } from "./seating/seating.routes";
import { studentRoutes } from "./students/students.routes";
import { surveyRoutes } from "./surveys/surveys.routes";
import { createSystemRoutes } from "./system/system.routes";
import { taskRoutes } from "./tasks/tasks.routes";
import { todayRoutes } from "./today/today.routes";

/** Hands each feature what it needs. Only sign-in and the platform's calls receive `ownerDb`. */
export function createRoutes({
  ownerDb,
  restrictedPool,
  hasher,
  messenger,
  ai,
  clock,
  logger,
}: Dependencies): Route[] {
  const createRateCounter = createRateCounterFactory(ownerDb);
  const aiBoundary = createAiBoundary(ai, createRateCounter, logger);
  const featureRoutes = [
    ...studentRoutes,
    ...meRoutes,
    ...profileRoutes,
    ...reportRoutes,
    ...classRoutes,
    ...familyRoutes,
    ...batchRoutes,
    ...caseRoutes,
    ...meetingRoutes,
    ...actionItemRoutes,
    ...taskRoutes,
    ...alertRoutes,
    ...surveyRoutes,
    ...createPlanRoutes(aiBoundary),
    ...createSeatingRoutes(aiBoundary, createRateCounter),
    ...careerRoutes,
    ...todayRoutes,
    ...attentionRoutes,
    ...requestRoutes,
    ...overviewRoutes,
    ...createExportRoutes(createRateCounter),
    ...privacyRoutes,
    ...createAuthRoutes(createAuthService({ ownerDb, hasher, messenger, logger })),
    ...createPlatformRoutes({ ownerDb, hasher, clock }),
    ...createReadinessRoutes(restrictedPool),
  ];
  return [...featureRoutes, ...createSystemRoutes(featureRoutes.map((route) => route.endpoint))];
}
