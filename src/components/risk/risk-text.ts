import {
  ATTENDANCE_CRITICAL,
  ATTENDANCE_TARGET,
  type RiskBand,
  type RiskFlag,
  type RiskInputName,
} from "@waymark/contract/risk";

import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme";
import { formatNumber, formatPercent } from "../../utils/format";
import type { PillProps } from "../ui/Pill";

export const BAND_TONES: Record<RiskBand, Tone> = {
  low: "success",
  medium: "warning",
  high: "danger",
};

/** A band is always a word as well as a colour. */
export function buildRiskPill({
  index,
  band,
}: {
  index: number | null;
  band: RiskBand | null;
}): PillProps {
  if (!band) return { text: i18n.t("risk.noIndex"), tone: "neutral" };
  return { text: `${i18n.t(`risk.bands.${band}`)} ${index}`, tone: BAND_TONES[band] };
}

/** Rounding down keeps 89.96 from being shown as 90 beside the flag "Under 90%". */
function roundDown(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.floor(value * factor + 1e-6) / factor;
}

/** Grades are stored as percentages and shown on the school's own scale. */
export function formatRiskInput(input: RiskInputName, value: number, gradeScale: number): string {
  if (input === "attendance") return formatPercent(roundDown(value, 1));
  if (input === "selAvg") return formatNumber(Math.round(value));
  return formatNumber(roundDown((value * gradeScale) / 100, gradeScale < 10 ? 2 : 1));
}

/** For a tile that already names its input: "Under 80%". */
export function describeFlagBriefly({ input, kind, value }: RiskFlag, gradeScale: number): string {
  if (kind === "fell")
    return i18n.t("risk.fellBy", { points: formatFall(input, value, gradeScale) });
  if (kind === "underPassMark") return i18n.t("risk.underPassMark");
  return i18n.t("risk.under", {
    limit: formatPercent(kind === "underCritical" ? ATTENDANCE_CRITICAL : ATTENDANCE_TARGET),
  });
}

/** For a list row: "Attendance 61%", "Grades fell 12". */
export function describeFlag({ input, kind, value }: RiskFlag, gradeScale: number): string {
  if (kind === "underPassMark") return i18n.t("risk.underPassMark");
  const name = i18n.t(`risk.inputs.${input}`);
  if (kind === "fell")
    return i18n.t("risk.inputFell", { name, points: formatFall(input, value, gradeScale) });
  return `${name} ${formatRiskInput(input, value, gradeScale)}`;
}

function formatFall(input: RiskInputName, points: number, gradeScale: number): string {
  return input === "gradeAvg"
    ? formatRiskInput(input, points, gradeScale)
    : formatNumber(Math.round(points));
}
