export { DevicesScreen as default } from "../../../src/components/privacy/DevicesScreen";
