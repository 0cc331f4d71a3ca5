export { EditAlertScreen as default } from "../../../../../../src/components/alerts/EditAlertScreen";
