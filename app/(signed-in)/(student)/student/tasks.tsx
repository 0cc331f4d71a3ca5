export { TaskListScreen as default } from "../../../../src/components/tasks/TaskListScreen";
