import type { ActionItem } from "@waymark/contract/action-items";
import type { CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { Row } from "../ui/Row";
import { buildOverduePill, formatItemDate } from "./action-item-text";
import { ActionItemCheckbox } from "./ActionItemCheckbox";

interface Props {
  item: ActionItem;
  studentCase: CaseSummary;
}

export function CaseActionItemRow({ item, studentCase }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const isActive = studentCase.status !== "closed";
  const canTick = isActive && [item.assigneeId, item.authorId, studentCase.ownerId].includes(me.id);
  const canEdit = isActive && item.authorId === me.id;
  const assigneeName =
    item.assigneeId === me.id ? t("common.you") : formatStaffName(item.assigneeName);
  const openEditor = () => router.push(`/cases/${studentCase.id}/action-items/${item.id}`);
  return (
    <Row
      title={item.text}
      subtitle={joinDetails(assigneeName, formatItemDate(item))}
      leadingControl={<ActionItemCheckbox item={item} disabled={!canTick} />}
      pill={buildOverduePill(item, me.school.today)}
      onPress={canEdit ? openEditor : undefined}
    />
  );
}
