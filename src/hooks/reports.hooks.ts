import { reportsApi } from "../api/reports.api";
import { usePagedRead, useRead } from "./useRead";

export const useReports = (studentId: string) =>
  usePagedRead(reportsApi.listReports, { params: { id: studentId }, query: {} });

export const useReport = (id: string) => useRead(reportsApi.getReport, { params: { id } });
