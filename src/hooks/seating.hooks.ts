import type { ClassLayout } from "@waymark/contract/seating";

import { seatingApi } from "../api/seating.api";
import { useFileShare } from "./useFileShare";
import { usePagedRead, useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useSeatingPlans = () => usePagedRead(seatingApi.listSeatingPlans, { query: {} });

export const useSeatingPlan = (id: string) =>
  useRead(seatingApi.getSeatingPlan, { params: { id } });

/** Creates the plan when there is no `version` to edit. */
export const useSaveSeatingPlan = () =>
  useWrite(({ id, version, ...layout }: ClassLayout & { id: string; version?: number }) =>
    version === undefined
      ? seatingApi.createSeatingPlan({ body: { ...layout, id } })
      : seatingApi.updateSeatingPlan({ params: { id }, body: { ...layout, version } }),
  );

export const useDeleteSeatingPlan = () =>
  useWrite(seatingApi.deleteSeatingPlan, { refetchScreen: false });

export const useSuggestSeats = () => useWrite(seatingApi.suggestSeats, { refetchScreen: false });

export const useArrangeSeats = () => useWrite(seatingApi.arrangeSeats, { refetchScreen: false });

export const useShareSeatingChart = () => useFileShare(seatingApi.renderChart);
