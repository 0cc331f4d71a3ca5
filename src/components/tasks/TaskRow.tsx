import type { Task } from "@waymark/contract/tasks";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { abbreviateNote, buildTaskPill, describeTaskTiming } from "./task-text";

const ICONS = {
  task: { open: "square-outline", done: "checkbox" },
  recommendation: { open: "bulb", done: "bulb" },
} as const;

/** Opens the task for its student, and its outcome for a counsellor. */
export function TaskRow({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { role, school } = useMe();
  const isStudent = role === "student";
  // A student's done tasks have their own list, where a "Done" pill would add nothing.
  const hasPill = !isStudent || task.status === "open";
  return (
    <Row
      title={task.title}
      titleLineCount={2}
      subtitle={
        task.studentNote && !isStudent
          ? t("tasks.quotedNote", { note: abbreviateNote(task.studentNote) })
          : joinDetails(t(`tasks.kinds.${task.kind}`), describeTaskTiming(task))
      }
      leading={
        <IconTile
          icon={ICONS[task.kind][task.status]}
          tone={task.status === "done" ? "success" : "primary"}
        />
      }
      pill={hasPill && buildTaskPill(task, school.today)}
      onPress={() => router.push(isStudent ? `/tasks/${task.id}` : `/sent/tasks/${task.id}`)}
    />
  );
}
