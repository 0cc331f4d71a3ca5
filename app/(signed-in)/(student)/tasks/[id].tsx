export { TaskScreen as default } from "../../../../src/components/tasks/TaskScreen";
