import type { Device } from "@waymark/contract/privacy";
import { useTranslation } from "react-i18next";

import { useDevices, useSignOutDevice } from "../../hooks/privacy.hooks";
import { formatDate, joinDetails } from "../../utils/format";
import { confirmSignOut } from "../settings/confirm-sign-out";
import { Footnote } from "../ui/Footnote";
import { IconTile } from "../ui/IconTile";
import { LinkButton } from "../ui/LinkButton";
import { ReadScreen } from "../ui/ReadScreen";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const signOutDevice = useSignOutDevice();
  const name = device.deviceName || t("privacy.devices.unknown");

  const signOutOtherDevice = () =>
    signOutDevice.sendRequest(
      { params: { id: device.id } },
      {
        confirmation: {
          title: t("privacy.devices.signOutTitle", { name }),
          message: t("privacy.devices.signOutText"),
          confirmLabel: t("settings.signOut"),
        },
        successMessage: t("privacy.devices.signedOut"),
      },
    );

  return (
    <Row
      title={joinDetails(name, device.isCurrent && t("settings.thisPhone"))}
      subtitle={joinDetails(
        t("privacy.devices.since", { date: formatDate(device.createdAt, "dateTime") }),
        device.biometricEnabled && t("biometrics.setting"),
      )}
      leading={<IconTile icon="phone-portrait" tone={device.isCurrent ? "success" : "primary"} />}
      trailingControl={
        <LinkButton
          text={t("settings.signOut")}
          label={`${t("settings.signOut")}: ${name}`}
          write={device.isCurrent ? undefined : signOutDevice}
          onPress={device.isCurrent ? confirmSignOut : signOutOtherDevice}
          style={{ paddingHorizontal: 10 }}
        />
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <ReadScreen title={t("privacy.devices.title")} read={useDevices()}>
      {({ items }) => (
        <>
          <RowGroup>
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
          <Footnote icon="information-circle-outline" text={t("privacy.devices.advice")} />
        </>
      )}
    </ReadScreen>
  );
}
