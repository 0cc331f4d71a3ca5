export { RiskScreen as default } from "../../../../src/components/risk/RiskScreen";
