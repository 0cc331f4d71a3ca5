export { EditTaskScreen as default } from "../../../../../../src/components/tasks/EditTaskScreen";
