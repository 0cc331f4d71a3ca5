import type { ActionItem } from "@waymark/contract/action-items";

import { i18n } from "../../i18n/i18n";
import { formatRelativeDay } from "../../utils/format";
import type { PillProps } from "../ui/Pill";

/** "done 5 Jan" or "due 12 Jan". Null for an unfinished item without a due date. */
export function formatItemDate({ doneAt, dueDate }: ActionItem): string | null {
  if (doneAt) return i18n.t("actionItems.doneOn", { day: formatRelativeDay(doneAt) });
  return dueDate && i18n.t("actionItems.dueOn", { day: formatRelativeDay(dueDate) });
}

export function buildOverduePill({ done, dueDate }: ActionItem, today: string): PillProps | null {
  const isOverdue = !done && dueDate !== null && dueDate < today;
  return isOverdue ? { text: i18n.t("actionItems.overdue"), tone: "danger" } : null;
}
