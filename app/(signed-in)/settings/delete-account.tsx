export { DeleteAccountScreen as default } from "../../../src/components/privacy/DeleteAccountScreen";
