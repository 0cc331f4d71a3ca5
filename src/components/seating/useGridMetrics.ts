import type { Grid } from "@waymark/contract/seating-layout";
import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { sizes, spacing } from "../../theme";
import { measureGrid } from "./grid-metrics";

export function useGridMetrics({ rows, cols }: Grid) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.gutter;
  const metrics = useMemo(
    () => measureGrid({ rows, cols }, availableWidth, fontScale),
    [rows, cols, availableWidth, fontScale],
  );
  return { metrics, isScrollable: metrics.width > availableWidth };
}
