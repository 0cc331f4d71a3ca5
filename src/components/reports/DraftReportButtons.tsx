import type { ReportDetail } from "@waymark/contract/reports";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useFinaliseReport } from "../../hooks/reports.hooks";
import { showErrorToast } from "../../hooks/useWrite";
import { showToast } from "../../store/toast.store";
import { Button } from "../ui/Button";
import { WrapRow } from "../ui/WrapRow";

export function DraftReportButtons({ report: { id, version } }: { report: ReportDetail }) {
  const { t } = useTranslation();
  const write = useFinaliseReport();

  // `version` ensures that the text that gets locked is the text on the screen.
  const finaliseReport = () =>
    write.sendRequest(
      { params: { id }, body: { version } },
      {
        confirmation: {
          title: t("reports.finaliseTitle"),
          message: t("reports.finaliseText"),
          confirmLabel: t("reports.finalise"),
        },
        successMessage: t("reports.finalised"),
        onError: (error) =>
          error.code === "stale_edit"
            ? showToast(t("reports.changedSinceRead"), "danger")
            : showErrorToast(error),
      },
    );

  return (
    <WrapRow minChildWidth={120}>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t("common.edit")}
        onPress={() => router.push(`/reports/${id}/edit`)}
      />
      <Button label={t("reports.finalise")} write={write} onPress={finaliseReport} />
    </WrapRow>
  );
}
