export { NewRequestScreen as default } from "../../../src/components/requests/NewRequestScreen";
