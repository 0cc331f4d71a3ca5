export { AlertListScreen as default } from "../../../../src/components/alerts/AlertListScreen";
