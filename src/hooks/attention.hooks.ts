import type { AttentionFilter } from "@waymark/contract/attention";

import { attentionApi } from "../api/attention.api";
import { useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useAttention = (filter: AttentionFilter) =>
  useRead(attentionApi.listAttention, { query: filter });

export const useSaveSetAside = () => useWrite(attentionApi.saveSetAside);

export const useDeleteSetAside = () => useWrite(attentionApi.deleteSetAside);
