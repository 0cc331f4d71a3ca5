import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../../theme";
import { joinDetails } from "../../utils/format";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { color: colors.onBar, backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: {
    color: colors.primary,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
  },
  danger: {
    color: colors.onBar,
    backgroundColor: tones.danger.color,
    borderColor: tones.danger.color,
  },
  secondaryDanger: {
    color: tones.danger.color,
    backgroundColor: colors.card,
    borderColor: tones.danger.color,
  },
};

/** Opaque, so that "Connect to save." stays readable. */
const UNAVAILABLE = {
  color: colors.mutedText,
  backgroundColor: tones.neutral.tint,
  borderColor: colors.outline,
  opacity: 1,
};

interface Props extends Pick<TouchableProps, "label" | "onPress" | "write" | "disabled" | "style"> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact,
  write,
  isPending = write?.isPending,
  disabled,
  style,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const offlineNote = write?.isOffline ? t("common.connectToSave") : undefined;
  const { color, ...surface } = disabled || offlineNote ? UNAVAILABLE : VARIANTS[variant];
  return (
    <Touchable
      label={joinDetails(label, offlineNote)}
      write={write}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[styles.button, !isCompact && styles.fullHeight, surface, style]}
    >
      <View style={styles.content}>
        {isPending ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={color} size={18} />
        )}
        <AppText variant="button" color={color} style={styles.text}>
          {label}
        </AppText>
      </View>
      {offlineNote && (
        <AppText variant="small" style={styles.text}>
          {offlineNote}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.control,
    borderWidth: 1,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  fullHeight: { minHeight: sizes.control },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  text: { textAlign: "center" },
});
