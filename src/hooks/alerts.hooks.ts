import { useMutation } from "@tanstack/react-query";
import type { AddressedAlert, Alert } from "@waymark/contract/alerts";
import { useEffect } from "react";

import { alertsApi } from "../api/alerts.api";
import { meApi } from "../api/me.api";
import { queryClient } from "../offline/query-client";
import { addListFallback } from "./list-fallback";
import { buildReadOptions } from "./read-options";
import { useIsOnline } from "./useIsOnline";
import { usePagedRead, useRead } from "./useRead";
import { type Audience, useSend } from "./useSend";
import { useWrite } from "./useWrite";

export const useReceivedAlerts = () => usePagedRead(alertsApi.listReceivedAlerts, { query: {} });

export const useAlerts = (studentId: string) =>
  usePagedRead(alertsApi.listAlerts, { params: { id: studentId }, query: {} });

export const useAlert = (id: string) => useRead(alertsApi.getAlert, { params: { id } });

export const useReceivedAlert = (id: string) =>
  addListFallback(useAlert(id), alertsApi.listReceivedAlerts.endpoint, id);

export const useSendAlert = (audience: Audience) =>
  useSend<AddressedAlert>(audience, alertsApi.createAlert, alertsApi.createClassAlerts);

export const useUpdateAlert = () => useWrite(alertsApi.updateAlert);

export const useDeleteAlert = () => useWrite(alertsApi.deleteAlert, { refetchScreen: false });

export const useAcknowledgeAlert = () => useWrite(alertsApi.acknowledgeAlert);

/**
 * Marks the displayed alert as read, once there is a connection. The parent did not ask for this
 * write, so it bypasses `useWrite` and its toasts. After a failure the alert stays unread.
 */
export function useReadReceipt(alert: Alert | undefined): void {
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => alertsApi.markAlertRead({ params: { id } }),
    // The open alert looks the same once read, so only the tab's badge is fetched again now.
    onSuccess: async () => {
      await queryClient.invalidateQueries({ refetchType: "none" });
      await queryClient.refetchQueries(buildReadOptions(meApi.getMe, {}));
    },
  });
  const unreadId = alert?.readAt === null ? alert.id : undefined;
  useEffect(() => {
    if (unreadId && isOnline) markRead(unreadId);
  }, [unreadId, isOnline, markRead]);
}
