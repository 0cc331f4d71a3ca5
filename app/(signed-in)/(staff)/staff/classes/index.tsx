export { ClassListScreen as default } from "../../../../../src/components/classes/ClassListScreen";
