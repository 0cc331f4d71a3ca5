export { VisibilityScreen as default } from "../../../src/components/privacy/VisibilityScreen";
