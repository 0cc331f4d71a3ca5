export { BatchListScreen as default } from "../../../../../src/components/sent/BatchListScreen";
