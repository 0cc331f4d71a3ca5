import { TASK_STATUSES, type TaskStatus } from "@waymark/contract/tasks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useTasks } from "../../hooks/tasks.hooks";
import { useStudentHomeHeader } from "../../hooks/useStudentSubject";
import { ChipGroup } from "../ui/ChipGroup";
import { Footnote } from "../ui/Footnote";
import { ListScreen } from "../ui/ListScreen";
import { TaskRow } from "./TaskRow";

export function TaskListScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TaskStatus>("open");
  const read = useTasks(useMe().id, status);
  return (
    <ListScreen
      {...useStudentHomeHeader()}
      read={read}
      items={read.data?.items}
      listHeader={
        <ChipGroup
          label={t("tasks.filter")}
          options={TASK_STATUSES.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      listFooter={<Footnote text={t("tasks.studentVisibility")} />}
      getKey={(task) => task.id}
      renderRow={(task) => <TaskRow task={task} />}
      emptyState={{
        icon: "checkbox-outline",
        title: t("tasks.emptyTitle"),
        text: t(`tasks.emptyText.${status}`),
      }}
    />
  );
}
