import type { ActionItem } from "@waymark/contract/action-items";
import { router } from "expo-router";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { Row } from "../ui/Row";
import { buildOverduePill, formatItemDate } from "./action-item-text";
import { ActionItemCheckbox } from "./ActionItemCheckbox";

/** An item in its assignee's own list. For a counsellor it also opens the case. */
export function ActionItemRow({ item }: { item: ActionItem }) {
  const { today } = useMe().school;
  const { caseId } = item;
  return (
    <Row
      title={item.text}
      subtitle={joinDetails(item.studentName, formatItemDate(item))}
      leadingControl={<ActionItemCheckbox item={item} />}
      pill={buildOverduePill(item, today)}
      onPress={caseId ? () => router.push(`/cases/${caseId}?tab=actions`) : undefined}
    />
  );
}
