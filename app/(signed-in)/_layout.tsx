export { SignedInLayout as default } from "../../src/components/navigation/SignedInLayout";
