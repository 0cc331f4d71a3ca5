import type { Seat } from "@waymark/contract/seating-layout";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";

import { colors, radii } from "../../theme";
import { DeskName } from "./DeskName";
import type { GridMetrics } from "./grid-metrics";
import { type DragHandlers, useDragGesture } from "./useDragGesture";

interface Props {
  metrics: GridMetrics;
  seats: Seat[];
  handlers: DragHandlers;
  draggedName: string | undefined;
  /** The desks. */
  children: ReactNode;
}

/** Makes the grid's names draggable, and draws the dragged one under the pointer. */
export function DragLayer({ metrics, seats, handlers, draggedName, children }: Props) {
  const { gesture, pointer } = useDragGesture(metrics, seats, handlers);
  const { width, height, deskWidth, deskHeight } = metrics;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - deskWidth / 2, 0, width - deskWidth) },
      { translateY: clamp(pointer.get().y - deskHeight / 2, 0, height - deskHeight) },
      { rotate: "-4deg" },
    ],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {children}
        {/* Always mounted: a newly mounted view would start from the style's initial position. */}
        <Animated.View
          aria-hidden
          style={[
            styles.dragged,
            { width: deskWidth, height: deskHeight, opacity: draggedName ? 1 : 0 },
            positionStyle,
          ]}
        >
          <DeskName name={draggedName ?? ""} deskWidth={deskWidth} color={colors.onBar} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragged: {
    position: "absolute",
    top: 0,
    left: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 14px ${colors.shadow}`,
    pointerEvents: "none",
  },
});
