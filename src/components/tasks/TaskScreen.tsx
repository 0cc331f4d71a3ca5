import { type Task, taskNoteSchema } from "@waymark/contract/tasks";
import { useTranslation } from "react-i18next";

import { useTask, useUpdateTask } from "../../hooks/tasks.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { useBaseVersion, useSchemaForm } from "../../hooks/useSchemaForm";
import { formatRelativeDay } from "../../utils/format";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";
import { ReadScreen } from "../ui/ReadScreen";
import { TaskCard } from "./TaskCard";

function TaskProgressForm({ task }: { task: Task }) {
  const { t } = useTranslation();
  const form = useSchemaForm(taskNoteSchema, { studentNote: task.studentNote });
  const write = useUpdateTask();
  const version = useBaseVersion(task.version, form.formState.isDirty, write);
  const params = { id: task.id };
  const isDone = task.status === "done";

  const reopenTask = form.handleSubmit((note) =>
    write.sendRequest(
      { params, body: { ...note, status: "open", version } },
      {
        successMessage: t("tasks.undone"),
        onSuccess: () => form.reset(note),
      },
    ),
  );

  return (
    <FormScreen
      title={t(`tasks.kinds.${task.kind}`)}
      subtitle={t("family.fromGuidance")}
      form={form}
      write={write}
      buildRequest={(note) => ({ params, body: { ...note, status: "done" as const, version } })}
      submitLabel={t(isDone ? "tasks.saveNote" : "tasks.markDone")}
      successMessage={t(isDone ? "tasks.noteSaved" : "tasks.markedDone")}
      version={version}
      draftKey={`task-note:${task.id}`}
    >
      {task.doneAt && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t("tasks.doneOn", { day: formatRelativeDay(task.doneAt) })}
        />
      )}
      <TaskCard task={task} />
      <TextField
        multiline
        control={form.control}
        name="studentNote"
        label={t("tasks.note")}
        hint={t("tasks.noteHint")}
      />
      <Footnote text={t("tasks.studentVisibility")} />
      {isDone && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t("tasks.undo")}
          write={write}
          onPress={reopenTask}
        />
      )}
    </FormScreen>
  );
}

export function TaskScreen() {
  const { t } = useTranslation();
  const read = useTask(useRouteId());
  if (!read.data) return <ReadScreen title={t("tasks.kinds.task")} read={read} />;
  return <TaskProgressForm task={read.data} />;
}
