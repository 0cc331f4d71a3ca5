import { useTranslation } from "react-i18next";

import { useChangeCaseStatus, useCloseCase, useTakeOverCase } from "../../hooks/cases.hooks";

/** Each step of a case's lifecycle, as the props of a button or a menu item. */
export function useCaseLifecycle(id: string) {
  const { t } = useTranslation();
  const statusChange = useChangeCaseStatus();
  const closing = useCloseCase();
  const takeOver = useTakeOverCase();
  const params = { id };

  const buildConfirmedOptions = (step: "close" | "reopen" | "takeOver") => ({
    confirmation: {
      title: t(`cases.${step}.title`),
      message: t(`cases.${step}.text`),
      confirmLabel: t(`cases.${step}.action`),
    },
    successMessage: t(`cases.${step}.done`),
  });

  return {
    startMonitoring: {
      label: t("cases.startMonitoring.action"),
      write: statusChange,
      onPress: () =>
        statusChange.sendRequest(
          { params, body: { status: "monitoring" } },
          { successMessage: t("cases.startMonitoring.done") },
        ),
    },
    stopMonitoring: {
      label: t("cases.stopMonitoring.action"),
      write: statusChange,
      onPress: () =>
        statusChange.sendRequest(
          { params, body: { status: "open" } },
          { successMessage: t("cases.stopMonitoring.done") },
        ),
    },
    reopen: {
      label: t("cases.reopen.action"),
      write: statusChange,
      onPress: () =>
        statusChange.sendRequest(
          { params, body: { status: "open" } },
          buildConfirmedOptions("reopen"),
        ),
    },
    close: {
      label: t("cases.close.action"),
      write: closing,
      onPress: () => closing.sendRequest({ params }, buildConfirmedOptions("close")),
    },
    takeOver: {
      label: t("cases.takeOver.action"),
      write: takeOver,
      onPress: () => takeOver.sendRequest({ params }, buildConfirmedOptions("takeOver")),
    },
  };
}

export type CaseLifecycle = ReturnType<typeof useCaseLifecycle>;
