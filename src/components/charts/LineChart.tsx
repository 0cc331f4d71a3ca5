import { Rect } from "@shopify/react-native-skia";
import { StyleSheet, View } from "react-native";
import { CartesianChart, Line, Scatter } from "victory-native";

import { spacing, typography } from "../../theme";
import { formatDate, formatNumber } from "../../utils/format";
import { AppText } from "../ui/AppText";

const PLOT_HEIGHT = 124;
const PLOT_PADDING = 5;
const AXIS_WIDTH = 28;
const MAX_LABEL_SCALE = 1.3;

export interface Series {
  color: string;
  /** One per date. Null leaves a gap. */
  values: (number | null)[];
}

interface Props {
  /** The text equivalent, read out in place of the drawing. */
  description: string;
  /** `YYYY-MM-DD`, oldest first. */
  dates: string[];
  series: Series[];
  /** Ascending from 0. The last is the top of the axis. */
  ticks: number[];
  /** The background between each tick and the next. */
  zoneColors: string[];
}

export function LineChart({ description, dates, series, ticks, zoneColors }: Props) {
  const maxValue = ticks.at(-1) ?? 1;
  const times = dates.map((date) => Date.parse(date));
  const firstTime = Math.min(...times);
  const lastTime = Math.max(...times);
  const rows = times.map((time, index): Record<string, number | null> => ({
    time,
    ...Object.fromEntries(
      series.map(({ values }, seriesIndex) => [seriesIndex, values[index] ?? null]),
    ),
  }));
  const labelDates = new Set(
    [firstTime, (firstTime + lastTime) / 2, lastTime].map((time) =>
      new Date(time).toISOString().slice(0, 10),
    ),
  );

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.plot}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            variant="small"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={[styles.tick, { top: (1 - tick / maxValue) * PLOT_HEIGHT }]}
          >
            {formatNumber(tick)}
          </AppText>
        ))}
        <CartesianChart
          data={rows as Record<string, number>[]}
          xKey="time"
          yKeys={series.map((_, seriesIndex) => String(seriesIndex))}
          // The margin of one millisecond centres a single date.
          domain={{ x: [firstTime - 1, lastTime + 1], y: [0, maxValue] }}
          domainPadding={{ left: 10, right: 10 }}
          padding={{ top: PLOT_PADDING, bottom: PLOT_PADDING }}
          xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
          yAxis={[{ lineWidth: 0, tickValues: ticks, labelOffset: 0 }]}
          // Drawn outside the clip, so that a point at the top or bottom stays whole.
          renderOutside={({ points }) =>
            series.flatMap(({ color }, seriesIndex) => [
              <Line
                key={`line${seriesIndex}`}
                points={points[seriesIndex] ?? []}
                color={color}
                strokeWidth={2.5}
              />,
              <Scatter
                key={`dots${seriesIndex}`}
                points={points[seriesIndex] ?? []}
                color={color}
                radius={3.5}
              />,
            ])
          }
        >
          {({ chartBounds: { left, right }, yScale }) =>
            zoneColors.map((color, index) => {
              const top = yScale(ticks[index + 1] ?? maxValue);
              return (
                <Rect
                  key={index}
                  x={left}
                  width={right - left}
                  y={top}
                  height={yScale(ticks[index] ?? 0) - top}
                  color={color}
                />
              );
            })
          }
        </CartesianChart>
      </View>
      <View style={[styles.dates, labelDates.size === 1 && styles.singleDate]}>
        {[...labelDates].map((date) => (
          <AppText key={date} variant="small" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {formatDate(date, "short")}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart takes no touches, so a drag that starts on it scrolls the screen.
  plot: {
    height: PLOT_HEIGHT + 2 * PLOT_PADDING,
    paddingLeft: AXIS_WIDTH + spacing.tiny,
    pointerEvents: "none",
  },
  tick: {
    position: "absolute",
    left: 0,
    width: AXIS_WIDTH,
    marginTop: PLOT_PADDING - typography.small.lineHeight / 2,
    textAlign: "right",
  },
  dates: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingLeft: AXIS_WIDTH + spacing.tiny,
  },
  singleDate: { justifyContent: "center" },
});
