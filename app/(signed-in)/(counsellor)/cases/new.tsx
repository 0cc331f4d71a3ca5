export { NewCaseScreen as default } from "../../../../src/components/cases/NewCaseScreen";
