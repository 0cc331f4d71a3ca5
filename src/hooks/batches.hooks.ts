import { batchesApi } from "../api/batches.api";
import { usePagedRead, useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useBatches = (classId: string) =>
  usePagedRead(batchesApi.listBatches, { params: { id: classId }, query: {} });

export const useBatch = (id: string) => useRead(batchesApi.getBatch, { params: { id } });

export const useDeleteBatch = () => useWrite(batchesApi.deleteBatch, { refetchScreen: false });
