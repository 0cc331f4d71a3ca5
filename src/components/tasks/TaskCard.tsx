import type { Task } from "@waymark/contract/tasks";
import { useTranslation } from "react-i18next";

import { formatRelativeDay } from "../../utils/format";
import { MessageCard } from "../sent/MessageCard";
import type { PillProps } from "../ui/Pill";

export function TaskCard({ task }: { task: Task }) {
  const { t } = useTranslation();
  const pills: PillProps[] = [{ text: t(`tasks.kinds.${task.kind}`), tone: "primary" }];
  if (task.dueDate) {
    const text = t("tasks.due", { day: formatRelativeDay(task.dueDate) });
    pills.push({ text, tone: task.status === "open" ? "warning" : "neutral", icon: "calendar" });
  }
  return (
    <MessageCard
      pills={pills}
      title={task.title}
      text={task.detail}
      authorName={task.authorName}
      createdAt={task.createdAt}
    />
  );
}
