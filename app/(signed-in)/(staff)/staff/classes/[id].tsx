export { ClassScreen as default } from "../../../../../src/components/classes/ClassScreen";
