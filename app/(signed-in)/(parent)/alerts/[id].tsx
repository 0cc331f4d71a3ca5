export { AlertScreen as default } from "../../../../src/components/alerts/AlertScreen";
