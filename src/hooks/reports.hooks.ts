import { exportsApi } from "../api/exports.api";
import { reportsApi } from "../api/reports.api";
import { useFileShare } from "./useFileShare";
import { usePagedRead, useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useReports = (studentId: string) =>
  usePagedRead(reportsApi.listReports, { params: { id: studentId }, query: {} });

export const useReport = (id: string) => useRead(reportsApi.getReport, { params: { id } });

export const useCreateReport = () => useWrite(reportsApi.createReport);

export const useUpdateReport = () => useWrite(reportsApi.updateReport);

export const useDeleteReport = () => useWrite(reportsApi.deleteReport, { refetchScreen: false });

export const useFinaliseReport = () => useWrite(reportsApi.finaliseReport);

export const useShareReport = () => useWrite(reportsApi.shareReport);

export const useWithdrawReport = () => useWrite(reportsApi.withdrawReport);

export const useShareReportPdf = () => useFileShare(exportsApi.exportReport);
