import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CartesianChart, HorizontalBar } from "victory-native";

import { radii, spacing, type Tone, tones } from "../../theme";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const BAR_HEIGHT = 10;
const ROW_PADDING = 7;
const BAR_CORNERS = { topLeft: 5, topRight: 5, bottomLeft: 5, bottomRight: 5 };

export interface ScoreBar {
  key: string;
  label: string;
  /** Words shown before the score. */
  detail?: string;
  /** 0–100. */
  score: number;
}

interface Props<Bar> {
  bars: Bar[];
  tone: Tone;
  onPressBar: (bar: Bar) => void;
}

/**
 * Labelled 0–100 bars. The labels are ordinary text that can wrap and scale, and one chart lies
 * over them and draws each bar at its row's measured position.
 */
export function ScoreBars<Bar extends ScoreBar>({ bars, tone, onPressBar }: Props<Bar>) {
  const [rowHeights, setRowHeights] = useState<Record<string, number>>({});
  const getBarCentre = (index: number) =>
    bars.slice(0, index + 1).reduce((sum, bar) => sum + (rowHeights[bar.key] ?? 0), 0) -
    ROW_PADDING -
    BAR_HEIGHT / 2;

  return (
    <View style={styles.bars}>
      {bars.map((bar) => (
        <Touchable
          key={bar.key}
          label={[bar.label, bar.detail, String(Math.round(bar.score))].filter(Boolean).join(", ")}
          onPress={() => onPressBar(bar)}
          onLayout={({ nativeEvent: { layout } }) =>
            setRowHeights((heights) => ({ ...heights, [bar.key]: layout.height }))
          }
          style={styles.row}
        >
          <View style={styles.labels}>
            <AppText variant="strong">{bar.label}</AppText>
            <AppText variant="caption">
              {bar.detail ? `${bar.detail} · ` : ""}
              <AppText variant="label">{Math.round(bar.score)}</AppText>
            </AppText>
          </View>
          <View style={[styles.track, { backgroundColor: tones[tone].tint }]} />
        </Touchable>
      ))}
      <View aria-hidden style={styles.chart}>
        <CartesianChart
          orientation="horizontal"
          data={bars.map(({ key, score }) => ({ key, score }))}
          xKey="key"
          yKeys={["score"]}
          domain={{ x: [0, 100] }}
          xAxis={{ lineWidth: 0, labelOffset: 0 }}
          yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
        >
          {({ points, chartBounds }) => (
            <HorizontalBar
              points={points.score.map((point, index) => ({ ...point, y: getBarCentre(index) }))}
              chartBounds={chartBounds}
              barWidth={BAR_HEIGHT}
              roundedCorners={BAR_CORNERS}
              color={tones[tone].color}
            />
          )}
        </CartesianChart>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { marginVertical: -ROW_PADDING },
  row: { gap: spacing.tiny, paddingVertical: ROW_PADDING },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.small,
  },
  track: { height: BAR_HEIGHT, borderRadius: radii.round },
  chart: { position: "absolute", inset: 0, pointerEvents: "none" },
});
