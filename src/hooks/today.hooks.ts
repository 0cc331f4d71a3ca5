import { todayApi } from "../api/today.api";
import { usePagedRead, useRead } from "./useRead";

export const useToday = () => useRead(todayApi.getToday, {});

export const useUnacknowledgedWarnings = () => usePagedRead(todayApi.listWarnings, { query: {} });
