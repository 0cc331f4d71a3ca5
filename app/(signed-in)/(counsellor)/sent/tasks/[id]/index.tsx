export { TaskOutcomeScreen as default } from "../../../../../../src/components/tasks/TaskOutcomeScreen";
