import type { Alert } from "@waymark/contract/alerts";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { ReceivedAlertRow } from "./ReceivedAlertRow";

export function LatestAlerts({ alerts }: { alerts: Alert[] }) {
  const { t } = useTranslation();
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("family.fromGuidance")}
        action={{ label: t("common.seeAll"), onPress: () => router.navigate("/parent/alerts") }}
      />
      <RowGroup>
        {alerts.map((alert) => (
          <ReceivedAlertRow key={alert.id} alert={alert} />
        ))}
      </RowGroup>
    </>
  );
}
