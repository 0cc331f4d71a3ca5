export { WarningsScreen as default } from "../../../src/components/today/WarningsScreen";
