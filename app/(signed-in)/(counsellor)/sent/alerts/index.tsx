export { SentAlertListScreen as default } from "../../../../../src/components/alerts/SentAlertListScreen";
