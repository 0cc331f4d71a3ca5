export { RequestListScreen as default } from "../../../src/components/requests/RequestListScreen";
