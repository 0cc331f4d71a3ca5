import { actionItemsApi } from "../api/action-items.api";
import { useRead } from "./useRead";
import { useWrite } from "./useWrite";

export const useActionItems = () => useRead(actionItemsApi.listActionItems, {});

export const useCreateActionItem = () => useWrite(actionItemsApi.createActionItem);

export const useUpdateActionItem = () => useWrite(actionItemsApi.updateActionItem);

export const useDeleteActionItem = () =>
  useWrite(actionItemsApi.deleteActionItem, { refetchScreen: false });
