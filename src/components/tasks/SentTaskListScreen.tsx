import { useLocalSearchParams } from "expo-router";

import { useTasks } from "../../hooks/tasks.hooks";
import { SentListScreen } from "../sent/SentListScreen";
import { TaskRow } from "./TaskRow";

export function SentTaskListScreen() {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <SentListScreen
      kind="task"
      read={useTasks(studentId)}
      renderRow={(task) => <TaskRow task={task} />}
    />
  );
}
