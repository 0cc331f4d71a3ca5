import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useExportData } from "../../hooks/privacy.hooks";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

export function PrivacySettings() {
  const { t } = useTranslation();
  const exportData = useExportData();
  return (
    <>
      <SectionHeader title={t("privacy.title")} />
      <RowGroup>
        <Row
          title={t("privacy.whoSees")}
          leading={<IconTile icon="eye" />}
          onPress={() => router.push("/settings/visibility")}
        />
        <Row
          title={t("privacy.devices.title")}
          leading={<IconTile icon="phone-portrait" />}
          onPress={() => router.push("/settings/devices")}
        />
        <Row
          title={t("privacy.exportData")}
          leading={<IconTile icon="download" />}
          write={exportData}
          onPress={() => exportData.sendRequest({})}
        />
        <Row
          title={t("auth.privacyNotice")}
          leading={<IconTile icon="shield-checkmark" />}
          onPress={() => router.push("/privacy-notice")}
        />
        <Row
          title={t("privacy.deletion.title")}
          leading={<IconTile icon="trash" tone="danger" />}
          onPress={() => router.push("/settings/delete-account")}
        />
      </RowGroup>
    </>
  );
}
