export { UnlockScreen as default } from "../src/components/biometrics/UnlockScreen";
