import { SingleBar } from "cli-progress";

import type { ImportProgress } from "../intake/tables/table-definition";

const START_DELAY_MS = 2_000;
const LOG_INTERVAL_MS = 5_000;

/** A bar on a terminal, or a line every few seconds in a log. A short import shows neither. */
export function createProgressDisplay(stream: NodeJS.WritableStream) {
  const startTime = performance.now();
  const bar = new SingleBar({
    stream,
    format: "{fileName} [{bar}] {value}/{total} rows, {phase}, {duration_formatted}",
    barsize: 20,
    clearOnComplete: true,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });

  return {
    showProgress: ({ checkedRowCount, rowCount, ...labels }: ImportProgress) => {
      if (performance.now() - startTime < START_DELAY_MS) return;
      if (!bar.isActive) bar.start(rowCount, checkedRowCount, labels);
      bar.setTotal(rowCount);
      bar.update(checkedRowCount, labels);
    },
    close: () => bar.stop(),
  };
}
