import { useState } from "react";
import { RefreshControl } from "react-native";

import type { Read } from "../../hooks/useRead";
import { colors } from "../../theme";

/** A scroll view's `refreshControl`. It spins for a pull only, not for background refetches. */
export function usePullToRefresh({ refreshData }: Read<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = () => {
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
