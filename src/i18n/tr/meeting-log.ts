import type { meetingLog as english } from "../en/meeting-log";

export const meetingLog: typeof english = {};
