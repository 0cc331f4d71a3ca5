export { PrivacyNoticeScreen as default } from "../src/components/privacy/PrivacyNoticeScreen";
