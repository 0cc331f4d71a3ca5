import { Tabs } from "expo-router/js-tabs";

import { useMe } from "../../hooks/me.hooks";
import { TabBar } from "./TabBar";
import { type TabName, TABS } from "./tabs";

export function RoleTabs({ names }: { names: TabName[] }) {
  const isCounsellor = useMe().role === "counsellor";
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {names.map((name) => (
        <Tabs.Protected key={name} guard={isCounsellor || !TABS[name].isCounsellorOnly}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
