export { NewTaskScreen as default } from "../../../../../src/components/tasks/NewTaskScreen";
