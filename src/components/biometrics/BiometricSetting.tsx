import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, StyleSheet, Switch } from "react-native";

import { type BiometricAvailability, getDevicePorts } from "../../device/ports";
import { setBiometricUnlock } from "../../session/biometric-lock";
import { usePreferencesStore } from "../../store/preferences.store";
import { showToast } from "../../store/toast.store";
import { colors, spacing, tones } from "../../theme";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

export function BiometricSetting() {
  const { t } = useTranslation();
  const isOn = usePreferencesStore((state) => state.isBiometricUnlockOn);
  const [availability, setAvailability] = useState<BiometricAvailability>("noHardware");

  // The user may enrol a finger or grant the permission in the phone's settings and come back.
  useEffect(() => {
    const updateAvailability = () =>
      void getDevicePorts().biometrics.getAvailability().then(setAvailability);
    updateAvailability();
    const subscription = AppState.addEventListener("change", updateAvailability);
    return () => subscription.remove();
  }, []);

  async function handleChange(shouldBeOn: boolean): Promise<void> {
    const result = await setBiometricUnlock(shouldBeOn);
    if (result === "denied") setAvailability("denied");
    if (result === "failed") showToast(t("biometrics.results.failed"), "danger");
  }

  if (availability === "noHardware") return null;
  const isAvailable = availability === "available";
  return (
    <>
      <SectionHeader title={t("settings.thisPhone")} />
      <RowGroup>
        <Row
          title={t("biometrics.setting")}
          subtitle={t(`biometrics.availability.${availability}`)}
          leading={<IconTile icon="finger-print" />}
          trailingControl={
            <Switch
              aria-label={t("biometrics.setting")}
              value={isOn && isAvailable}
              disabled={!isAvailable}
              onValueChange={handleChange}
              trackColor={{ false: colors.fieldBorder, true: tones.success.color }}
              thumbColor={colors.card}
              hitSlop={spacing.medium}
              style={styles.switch}
            />
          }
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ switch: { marginHorizontal: 10 } });
