export { AlertOutcomeScreen as default } from "../../../../../../src/components/alerts/AlertOutcomeScreen";
