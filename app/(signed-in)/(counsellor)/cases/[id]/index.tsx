export { CaseScreen as default } from "../../../../../src/components/cases/CaseScreen";
