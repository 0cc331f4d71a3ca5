import { WARNING_PERIOD_DAYS } from "@waymark/contract/today";
import { useTranslation } from "react-i18next";

import { useUnacknowledgedWarnings } from "../../hooks/today.hooks";
import { SentAlertRow } from "../alerts/SentAlertRow";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";

export function WarningsScreen() {
  const { t } = useTranslation();
  const read = useUnacknowledgedWarnings();
  return (
    <ListScreen
      title={t("today.warningsTitle")}
      subtitle={t("today.warningsPeriod", { days: WARNING_PERIOD_DAYS })}
      read={read}
      items={read.data?.items}
      getKey={(warning) => warning.id}
      renderRow={(warning) => <SentAlertRow alert={warning} hasStudentName />}
      listFooter={<Footnote icon="information-circle-outline" text={t("today.warningsText")} />}
      emptyState={{
        icon: "checkmark-done-outline",
        tone: "success",
        title: t("today.noWarnings"),
        text: t("today.warningsText"),
      }}
    />
  );
}
