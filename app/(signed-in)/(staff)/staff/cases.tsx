export { CaseListScreen as default } from "../../../../src/components/cases/CaseListScreen";
