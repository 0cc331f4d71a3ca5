export { StudentSearchScreen as default } from "../../../src/components/students/StudentSearchScreen";
