export { AttentionScreen as default } from "../../../src/components/attention/AttentionScreen";
