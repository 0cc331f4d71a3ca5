import { overviewApi } from "../api/overview.api";
import { useRead } from "./useRead";

export const useOverview = () => useRead(overviewApi.getOverview, {});
