import type { BandCounts, GroupSummary } from "@waymark/contract/overview";
import { RISK_BANDS } from "@waymark/contract/risk";

import { i18n } from "../../i18n/i18n";
import { joinDetails } from "../../utils/format";

export function getCurrentBands({ bandHistory }: GroupSummary): BandCounts {
  return bandHistory.at(-1) ?? { low: 0, medium: 0, high: 0 };
}

export function countBanded({ low, medium, high }: BandCounts): number {
  return low + medium + high;
}

export function describeBands(counts: BandCounts): string {
  return joinDetails(
    ...RISK_BANDS.map(
      (band) =>
        counts[band] > 0 && i18n.t(`overview.bandCounts.${band}`, { studentCount: counts[band] }),
    ),
  );
}
