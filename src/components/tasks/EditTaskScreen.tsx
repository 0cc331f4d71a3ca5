import { type Task, taskContentSchema } from "@waymark/contract/tasks";
import { useTranslation } from "react-i18next";

import { useTask, useUpdateTask } from "../../hooks/tasks.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { EditFormScreen } from "../sent/EditFormScreen";
import { ReadScreen } from "../ui/ReadScreen";
import { TaskFields } from "./TaskFields";

function EditTaskForm({ task }: { task: Task }) {
  const { kind, title, detail, dueDate } = task;
  const form = useSchemaForm(taskContentSchema, { kind, title, detail, dueDate });
  return (
    <EditFormScreen kind="task" record={task} form={form} write={useUpdateTask()}>
      <TaskFields control={form.control} />
    </EditFormScreen>
  );
}

export function EditTaskScreen() {
  const { t } = useTranslation();
  const read = useTask(useRouteId());
  if (!read.data) return <ReadScreen title={t("family.kinds.task.edit")} read={read} />;
  return <EditTaskForm task={read.data} />;
}
