export { MeetingScreen as default } from "../../../../../src/components/meetings/MeetingScreen";
