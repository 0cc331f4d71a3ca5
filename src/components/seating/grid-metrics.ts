import type { Grid } from "@waymark/contract/seating-layout";
import type { Desk } from "@waymark/contract/seating-rules";

export const DESK_GAP = 5;
const MIN_DESK_WIDTH = 52;
const MAX_DESK_WIDTH = 110;
const DESK_HEIGHT = 50;

export interface GridMetrics extends Grid {
  deskWidth: number;
  deskHeight: number;
  width: number;
  height: number;
}

/** Desks never shrink below a readable touch target, so `width` can exceed `availableWidth`. */
export function measureGrid(
  { rows, cols }: Grid,
  availableWidth: number,
  fontScale: number,
): GridMetrics {
  const scale = Math.max(fontScale, 1);
  const fittingWidth = Math.floor((availableWidth + DESK_GAP) / cols - DESK_GAP);
  const deskWidth = Math.max(Math.min(fittingWidth, MAX_DESK_WIDTH), MIN_DESK_WIDTH * scale);
  const deskHeight = DESK_HEIGHT * scale;
  return {
    rows,
    cols,
    deskWidth,
    deskHeight,
    width: cols * (deskWidth + DESK_GAP) - DESK_GAP,
    height: rows * (deskHeight + DESK_GAP) - DESK_GAP,
  };
}

export function getDeskFrame({ deskWidth, deskHeight }: GridMetrics, { row, col }: Desk) {
  return {
    left: col * (deskWidth + DESK_GAP),
    top: row * (deskHeight + DESK_GAP),
    width: deskWidth,
    height: deskHeight,
  };
}

/** The desk under a point that is measured from the grid's top left corner. */
export function findDeskAt(
  metrics: GridMetrics,
  point: { x: number; y: number },
): Desk | undefined {
  "worklet";
  const row = Math.floor((point.y + DESK_GAP / 2) / (metrics.deskHeight + DESK_GAP));
  const col = Math.floor((point.x + DESK_GAP / 2) / (metrics.deskWidth + DESK_GAP));
  const isOnGrid = row >= 0 && row < metrics.rows && col >= 0 && col < metrics.cols;
  return isOnGrid ? { row, col } : undefined;
}
