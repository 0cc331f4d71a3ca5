import { ScrollView, StyleSheet, View } from "react-native";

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
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.outline },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.small,
    borderBottomWidth: 2,
    borderColor: colors.card,
  },
  selectedTab: { borderColor: colors.primary },
});
