import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme";
import { AppText } from "./AppText";
import type { Option } from "./ChipGroup";
import { Touchable } from "./Touchable";

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs under a header. Pass it as a screen's `subheader`. */
export function SegmentTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={isSelected ? "label" : "chip"}
              color={isSelected ? colors.primary : colors.mutedText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.small,
    borderBottomWidth: 2,
    borderColor: colors.card,
  },
  selectedTab: { borderColor: colors.primary },
});
