export { SentTaskListScreen as default } from "../../../../../src/components/tasks/SentTaskListScreen";
