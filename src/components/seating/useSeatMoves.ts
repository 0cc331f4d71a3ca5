import { findSeatAt, isDeskBlocked, type Layout } from "@waymark/contract/seating-layout";
import { type Desk, isSameDesk } from "@waymark/contract/seating-rules";
import { startTransition, useCallback, useRef, useState } from "react";

import { moveStudent } from "./layout-edits";
import type { Drag, DragHandlers } from "./useDragGesture";

/** The first of two taps: a seated student, a student in the tray, or an empty desk. */
interface Selection {
  studentId?: string;
  desk?: Desk;
}

export type SeatMoves = ReturnType<typeof useSeatMoves>;

/** The layout after two taps, or undefined if they do not pair a student with a desk. */
function applyTaps(layout: Layout, first: Selection, second: Selection): Layout | undefined {
  if (first.studentId && second.desk) return moveStudent(layout, first.studentId, second.desk);
  if (second.studentId && first.desk) return moveStudent(layout, second.studentId, first.desk);
  return undefined;
}

function isSameSelection(first: Selection, second: Selection): boolean {
  return first.desk && second.desk
    ? isSameDesk(first.desk, second.desk)
    : first.studentId === second.studentId;
}

/** Turns drags and pairs of taps into changes of `layout`. Its callbacks are stable during a drag. */
export function useSeatMoves(layout: Layout, onChange: (layout: Layout) => void) {
  const [firstTap, setFirstTap] = useState<{ selection: Selection; layout: Layout }>();
  const [drag, setDrag] = useState<Drag>();
  // Releasing a drag can also press the desk that it started on.
  const hasDragged = useRef(false);

  // Any change of the layout, such as an undo, clears the selection.
  const selection = firstTap?.layout === layout ? firstTap.selection : undefined;

  const handleTap = useCallback(
    (tapped: Selection) => {
      if (selection && isSameSelection(selection, tapped)) return setFirstTap(undefined);
      const changedLayout = selection && applyTaps(layout, selection, tapped);
      if (changedLayout) onChange(changedLayout);
      else setFirstTap({ selection: tapped, layout });
    },
    [layout, onChange, selection],
  );

  const tapDesk = useCallback(
    (desk: Desk) => {
      if (hasDragged.current) hasDragged.current = false;
      else if (!isDeskBlocked(layout.rules, desk)) {
        handleTap({ desk, studentId: findSeatAt(layout.seats, desk)?.studentId });
      }
    },
    [handleTap, layout],
  );

  const dragHandlers: DragHandlers = {
    onPointerDown: useCallback(() => {
      hasDragged.current = false;
    }, []),
    onDragChange: useCallback((changedDrag: Drag) => {
      hasDragged.current = true;
      setDrag(changedDrag);
    }, []),
    // A drop renders the whole editor. A transition splits that into short tasks.
    onDragEnd: useCallback(
      ({ source, target }: Drag) =>
        startTransition(() => {
          setDrag(undefined);
          if (!target) return;
          // A slow tap lasts long enough to start a drag.
          if (isSameDesk(source, target)) handleTap({ desk: target, studentId: source.studentId });
          else onChange(moveStudent(layout, source.studentId, target));
        }),
      [handleTap, layout, onChange],
    ),
  };

  return {
    selection,
    drag,
    dragHandlers,
    /** The layout as it would be if the drag ended now. */
    previewLayout: drag?.target ? moveStudent(layout, drag.source.studentId, drag.target) : layout,
    tapDesk,
    tapTrayStudent: (studentId: string) => handleTap({ studentId }),
  };
}
