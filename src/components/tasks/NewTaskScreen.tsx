import { type TaskContent, taskContentSchema } from "@waymark/contract/tasks";

import { useSendTask } from "../../hooks/tasks.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { type AudienceProps, AudienceResolver } from "../sent/AudienceResolver";
import { SendFormScreen } from "../sent/SendFormScreen";
import { TaskFields } from "./TaskFields";

const EMPTY_TASK: TaskContent = { kind: "task", title: "", detail: "", dueDate: null };

function NewTaskForm(props: AudienceProps) {
  const form = useSchemaForm(taskContentSchema, EMPTY_TASK);
  return (
    <SendFormScreen {...props} kind="task" form={form} write={useSendTask(props.audience)}>
      <TaskFields control={form.control} />
    </SendFormScreen>
  );
}

export function NewTaskScreen() {
  return <AudienceResolver kind="task">{(props) => <NewTaskForm {...props} />}</AudienceResolver>;
}
