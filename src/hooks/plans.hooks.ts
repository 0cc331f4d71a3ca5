import type { NewPlan, PlanStatus } from "@waymark/contract/plans";

import { plansApi } from "../api/plans.api";
import { useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const usePlans = (status: PlanStatus) => useRead(plansApi.listPlans, { query: { status } });

export const usePlan = (id: string) => useRead(plansApi.getPlan, { params: { id } });

export const useSupportAreas = (studentId: string) =>
  useRead(plansApi.listSupportAreas, { params: { id: studentId } });

/** Creates the plan when it has no `version`, and edits it otherwise. */
export const useSavePlan = () =>
  useWrite(({ id, studentId, version, ...content }: NewPlan & { id: string; version?: number }) =>
    version === undefined
      ? plansApi.createPlan({ body: { ...content, id, studentId } })
      : plansApi.updatePlan({ params: { id }, body: { ...content, version } }),
  );

export const useDeletePlan = () => useWrite(plansApi.deletePlan, { refetchScreen: false });

export const useReviewPlan = () => useWrite(plansApi.reviewPlan);

export const useSuggestInterventions = () =>
  useWrite(plansApi.suggestInterventions, { refetchScreen: false });
