export { AppStack as default } from "../../../src/components/navigation/AppStack";
