import type { TaskContent, TaskStatus } from "@waymark/contract/tasks";

import { tasksApi } from "../api/tasks.api";
import { addListFallback } from "./list-fallback";
import { usePagedRead, useRead } from "./useRead";
import { type Audience, useSend } from "./useSend";
import { useWrite } from "./useWrite";

export const useTasks = (studentId: string, status?: TaskStatus) =>
  usePagedRead(tasksApi.listTasks, { params: { id: studentId }, query: { status } });

export const useTask = (id: string) =>
  addListFallback(useRead(tasksApi.getTask, { params: { id } }), tasksApi.listTasks.endpoint, id);

export const useSendTask = (audience: Audience) =>
  useSend<TaskContent>(audience, tasksApi.createTask, tasksApi.createClassTasks);

export const useUpdateTask = () => useWrite(tasksApi.updateTask);

export const useDeleteTask = () => useWrite(tasksApi.deleteTask, { refetchScreen: false });
