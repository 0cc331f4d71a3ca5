export { NewAlertScreen as default } from "../../../../../src/components/alerts/NewAlertScreen";
