export { EditMeetingScreen as default } from "../../../../../src/components/meetings/EditMeetingScreen";
