import type { ClassStudent } from "@waymark/contract/classes";
import { router } from "expo-router";

import { useMe } from "../../hooks/me.hooks";
import { i18n } from "../../i18n/i18n";
import { formatDate } from "../../utils/format";
import { getInitials } from "../../utils/names";
import { buildRiskPill, describeFlag } from "../risk/risk-text";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";

/** A smaller change of the index is noise. */
const TREND_THRESHOLD = 3;

function getTrend(indexChange: number): "improving" | "rising" | "steady" {
  if (Math.abs(indexChange) < TREND_THRESHOLD) return "steady";
  return indexChange < 0 ? "improving" : "rising";
}

function describeStudent(
  { planReviewDate, flags: [flag], indexChange }: ClassStudent,
  gradeScale: number,
): string | null {
  if (planReviewDate)
    return i18n.t("plans.reviewOn", { date: formatDate(planReviewDate, "short") });
  if (flag) return describeFlag(flag, gradeScale);
  return indexChange === null ? null : i18n.t(`classes.trends.${getTrend(indexChange)}`);
}

export function ClassStudentRow({ student }: { student: ClassStudent }) {
  const { gradeScale } = useMe().school;
  return (
    <Row
      title={student.displayName}
      subtitle={describeStudent(student, gradeScale)}
      leading={<Avatar text={getInitials(student.displayName)} />}
      pill={buildRiskPill(student)}
      onPress={() => router.push(`/students/${student.id}`)}
    />
  );
}
