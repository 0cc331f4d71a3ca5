import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMe } from "../../hooks/me.hooks";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { type TabName, TABS } from "./tabs";

/** Five labels share the screen's width, so they grow little, as in the platforms' own tab bars. */
const MAX_FONT_SCALE = 1.15;

interface Props {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}

export function TabButton({ name, isActive, onPress }: Props) {
  const { t } = useTranslation();
  const { badges } = useMe();
  const { icon, activeIcon, badge } = TABS[name];
  const badgeCount = badge ? badges[badge] : 0;
  const title = t(`navigation.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={badgeCount > 0 ? t("navigation.tabWithBadge", { title, badgeCount }) : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, isActive && styles.activeIcon]}>
        <Icon
          name={isActive ? activeIcon : icon}
          color={isActive ? colors.gold : colors.onBarMuted}
          size={22}
        />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="smallLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="smallLabel"
        color={isActive ? colors.onBar : colors.onBarMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 9 },
  icon: {
    width: 48,
    height: 28,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
  activeIcon: { backgroundColor: colors.barControl },
  badge: {
    position: "absolute",
    top: -4,
    right: -1,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.gold,
  },
});
