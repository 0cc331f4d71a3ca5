import { PassThrough } from "node:stream";

import { createProgressDisplay } from "../../src/admin/import-progress";

const PROGRESS = {
  fileName: "academics.csv",
  phase: "checking",
  checkedRowCount: 500,
  rowCount: 2_000,
};

function renderProgressAfter(elapsedMs) {
  const stream = new PassThrough({ encoding: "utf8" });
  const display = createProgressDisplay(stream);
  jest.advanceTimersByTime(elapsedMs);
  display.showProgress(PROGRESS);
  display.close();
  return stream.read() ?? "";
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a short import prints no progress", () => {
  expect(renderProgressAfter(500)).toBe("");
});

test("a long import prints its file, row count and phase", () => {
  expect(renderProgressAfter(3_000)).toMatch(/^academics\.csv \[.*\] 500\/2000 rows, checking/);
});
