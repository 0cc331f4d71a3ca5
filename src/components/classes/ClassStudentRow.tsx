import type { StudentWithRisk } from "@waymark/contract/students";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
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

export function ClassStudentRow({ student }: { student: StudentWithRisk }) {
  const { t } = useTranslation();
  const { gradeScale } = useMe().school;
  const [flag] = student.flags;
  const trend =
    student.indexChange === null ? undefined : t(`classes.trends.${getTrend(student.indexChange)}`);
  return (
    <Row
      title={student.displayName}
      subtitle={flag ? describeFlag(flag, gradeScale) : trend}
      leading={<Avatar text={getInitials(student.displayName)} />}
      pill={buildRiskPill(student)}
      onPress={() => router.push(`/students/${student.id}`)}
    />
  );
}
