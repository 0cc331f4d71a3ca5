import { listDesks } from "@waymark/contract/seating-layout";

import { findDeskAt, getDeskFrame, measureGrid } from "../../src/components/seating/grid-metrics";
import { sizes, spacing } from "../../src/theme";

const LARGEST_GRID = { rows: 12, cols: 12 };
const METRICS = measureGrid(LARGEST_GRID, 320 - 2 * spacing.gutter, 1);

test("a desk of the largest grid is a full touch target at 320 points", () => {
  expect(Math.min(METRICS.deskWidth, METRICS.deskHeight)).toBeGreaterThanOrEqual(sizes.touchTarget);
});

test("both corners of each desk's frame map back to that desk", () => {
  for (const desk of listDesks(LARGEST_GRID)) {
    const { left, top, width, height } = getDeskFrame(METRICS, desk);

    expect(findDeskAt(METRICS, { x: left, y: top })).toEqual(desk);
    expect(findDeskAt(METRICS, { x: left + width, y: top + height })).toEqual(desk);
  }
});

test("a point outside the grid has no desk", () => {
  expect(findDeskAt(METRICS, { x: 10, y: -10 })).toBeUndefined();
  expect(findDeskAt(METRICS, { x: METRICS.width + 10, y: 10 })).toBeUndefined();
});
