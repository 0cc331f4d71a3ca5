export { BatchScreen as default } from "../../../../../src/components/sent/BatchScreen";
