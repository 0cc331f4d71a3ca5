export { AppStack as default } from "../../../../../src/components/navigation/AppStack";

export const unstable_settings = { anchor: "index" };
