export { MeetingLogScreen as default } from "../../../src/components/meetings/MeetingLogScreen";
