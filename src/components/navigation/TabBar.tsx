import type { BottomTabBarProps } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors, contentColumn } from "../../theme";
import { TabButton } from "./TabButton";
import type { TabName } from "./tabs";

export function TabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <SafeAreaView role="navigation" edges={["bottom", "left", "right"]} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            onPress={() => {
              // The event returns an active tab's stack to its first screen.
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.primary },
  tabs: { ...contentColumn, flexDirection: "row" },
});
