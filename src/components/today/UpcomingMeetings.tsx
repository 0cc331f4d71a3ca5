import type { MeetingSummary } from "@waymark/contract/meetings";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/format";
import { MeetingRow } from "../meetings/MeetingRow";
import { AppText } from "../ui/AppText";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

const formatDay = ({ at }: MeetingSummary) => formatDate(at, "weekday");

/** Groups `meetings`, which are in time order, by day. */
export function UpcomingMeetings({ meetings }: { meetings: MeetingSummary[] }) {
  const { t } = useTranslation();
  if (meetings.length === 0) return null;
  const days = [...new Set(meetings.map(formatDay))];

  return (
    <>
      <SectionHeader title={t("today.upcomingMeetings")} />
      {days.map((day) => (
        <Fragment key={day}>
          <AppText variant="chip">{day}</AppText>
          <RowGroup>
            {meetings
              .filter((meeting) => formatDay(meeting) === day)
              .map((meeting) => (
                <MeetingRow key={meeting.id} meeting={meeting} />
              ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
