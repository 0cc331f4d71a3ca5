import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../hooks/useIsOnline";
import type { Read } from "../../hooks/useRead";
import { spacing, tones } from "../../theme";
import { formatDate, formatRelativeDay } from "../../utils/format";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** Says that the app is offline, or that a refresh failed, and how old the shown data is. */
export function ConnectionBanner({ read }: { read?: Read<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasData = read?.data !== undefined;
  if (isOnline && !(hasData && read.error)) return null;

  const status = t(isOnline ? "common.refreshFailed" : "common.offline");
  const detail = hasData
    ? t("common.dataAge", {
        day: formatRelativeDay(read.readAt),
        time: formatDate(read.readAt, "time"),
      })
    : t("common.connectToSave");
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" color={tones.warning.color} size={18} />
      <AppText variant="chip" color={tones.warning.color}>
        {status} {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    backgroundColor: tones.warning.tint,
  },
});
