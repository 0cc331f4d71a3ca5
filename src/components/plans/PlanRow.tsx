import type { PlanSummary } from "@waymark/contract/plans";
import { router } from "expo-router";

import { useMe } from "../../hooks/me.hooks";
import { getInitials } from "../../utils/names";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { buildPlanPill, describePlanAuthor, describePlanStudent } from "./plan-text";

/** A plan in a list that covers several students. */
export function PlanRow({ plan }: { plan: PlanSummary }) {
  const me = useMe();
  return (
    <Row
      title={describePlanStudent(plan)}
      subtitle={describePlanAuthor(plan, me.id)}
      leading={<Avatar text={getInitials(plan.studentName)} />}
      pill={buildPlanPill(plan)}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
