import { useTranslation } from "react-i18next";

import { useDeleteTask, useTask } from "../../hooks/tasks.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { formatDate } from "../../utils/format";
import { OutcomeScreen } from "../sent/OutcomeScreen";
import { Notice } from "../ui/Notice";
import { SectionHeader } from "../ui/SectionHeader";
import { TaskCard } from "./TaskCard";

export function TaskOutcomeScreen() {
  const { t } = useTranslation();
  return (
    <OutcomeScreen kind="task" read={useTask(useRouteId())} deleteWrite={useDeleteTask()}>
      {(task) => (
        <>
          <TaskCard task={task} />
          <SectionHeader title={t("family.outcome")} />
          <Notice
            tone={task.doneAt ? "success" : "neutral"}
            icon={task.doneAt ? "checkmark-circle" : "time-outline"}
            title={
              task.doneAt
                ? t("tasks.doneOn", { day: formatDate(task.doneAt, "dateTime") })
                : t("tasks.notDone")
            }
            text={
              task.studentNote
                ? t("tasks.quotedNote", { note: task.studentNote })
                : t("tasks.noNote")
            }
          />
        </>
      )}
    </OutcomeScreen>
  );
}
