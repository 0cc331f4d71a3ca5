import type { Seat } from "@waymark/contract/seating-layout";
import type { Desk } from "@waymark/contract/seating-rules";
import { useMemo } from "react";
import { Gesture, PointerType } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { findDeskAt, type GridMetrics } from "./grid-metrics";

/** A finger that moves sooner than this scrolls the page or the grid instead. */
const HOLD_DURATION_MS = 180;

export interface Drag {
  source: Seat;
  /** Undefined while the pointer is outside the grid. */
  target: Desk | undefined;
}

export interface DragHandlers {
  onPointerDown: () => void;
  /** Called when the drag starts and when its target changes, never per frame. */
  onDragChange: (drag: Drag) => void;
  onDragEnd: (drag: Drag) => void;
}

/** One gesture for the whole grid. It tracks the pointer and finds its desk on the UI thread. */
export function useDragGesture(
  metrics: GridMetrics,
  seats: Seat[],
  { onPointerDown, onDragChange, onDragEnd }: DragHandlers,
) {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const currentDrag = useSharedValue<Drag | undefined>(undefined);

  const gesture = useMemo(() => {
    const createPan = ({ isForMouse }: { isForMouse: boolean }) =>
      Gesture.Pan()
        .maxPointers(1)
        .onTouchesDown(({ allTouches: [touch], numberOfTouches, pointerType }, stateManager) => {
          if (!touch || numberOfTouches > 1 || isForMouse !== (pointerType === PointerType.MOUSE)) {
            return stateManager.fail();
          }
          scheduleOnRN(onPointerDown);
          const desk = findDeskAt(metrics, touch);
          const source = seats.find(({ row, col }) => row === desk?.row && col === desk.col);
          currentDrag.set(source && { source, target: desk });
          if (!source) stateManager.fail();
        })
        .onStart(({ x, y }) => {
          pointer.set({ x, y });
          const drag = currentDrag.get();
          if (drag) scheduleOnRN(onDragChange, drag);
        })
        .onUpdate(({ x, y }) => {
          pointer.set({ x, y });
          const drag = currentDrag.get();
          const target = findDeskAt(metrics, { x, y });
          if (!drag || (target?.row === drag.target?.row && target?.col === drag.target?.col))
            return;
          currentDrag.set({ ...drag, target });
          scheduleOnRN(onDragChange, { ...drag, target });
        })
        .onEnd((point, isCompleted) => {
          const drag = currentDrag.get();
          const target = isCompleted ? findDeskAt(metrics, point) : undefined;
          if (drag) scheduleOnRN(onDragEnd, { ...drag, target });
        });

    // A mouse or a trackpad, as on a tablet, does not scroll by dragging and so needs no hold.
    return Gesture.Race(
      createPan({ isForMouse: false }).activateAfterLongPress(HOLD_DURATION_MS),
      createPan({ isForMouse: true }),
    );
  }, [metrics, seats, onPointerDown, onDragChange, onDragEnd, pointer, currentDrag]);

  return { gesture, pointer };
}
