export { MeetingListScreen as default } from "../../../../../src/components/meetings/MeetingListScreen";
