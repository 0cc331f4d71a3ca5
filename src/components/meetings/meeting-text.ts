import type { MeetingSummary } from "@waymark/contract/meetings";

import { i18n } from "../../i18n/i18n";

export function formatMeetingTopic({ topic }: MeetingSummary): string {
  return topic || i18n.t("meetings.meeting");
}

export function formatDuration(minutes: number | null): string {
  return minutes === null ? "" : i18n.t("meetings.minutes", { minutes });
}

export function formatAttendees({ attendees }: MeetingSummary): string {
  return attendees.map((attendee) => i18n.t(`meetings.attendees.${attendee}`)).join(", ");
}

export function isPlanned({ at }: MeetingSummary): boolean {
  return Date.parse(at) > Date.now();
}
