import type { CaseStatus, CaseSummary } from "@waymark/contract/cases";

import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme";
import { formatRelativeDay } from "../../utils/format";

export const STATUS_TONES: Record<CaseStatus, Tone> = {
  open: "warning",
  monitoring: "primary",
  closed: "neutral",
};

/** As in "Monitoring since 9 Dec". */
export function formatCaseStatus({ status, statusChangedAt }: CaseSummary): string {
  return i18n.t(`cases.since.${status}`, { day: formatRelativeDay(statusChangedAt) });
}
