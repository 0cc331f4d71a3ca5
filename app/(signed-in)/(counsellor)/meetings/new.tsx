export { NewMeetingScreen as default } from "../../../../src/components/meetings/NewMeetingScreen";
