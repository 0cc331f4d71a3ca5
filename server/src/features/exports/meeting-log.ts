import { tz } from "@date-fns/tz";
import type { GeneratedFile } from "@waymark/contract/common";
import type { Locale } from "@waymark/contract/locale";
import type { MeetingSummary } from "@waymark/contract/meetings";
import { format } from "date-fns/format";
import writeXlsxFile, { type Cell, type Row } from "write-excel-file/universal";

import { toZonedDate } from "../../clock";

type LoggedMeeting = Omit<MeetingSummary, "at"> & { at: Date };

interface LogOptions {
  from: string;
  to: string;
  locale: Locale;
  timeZone: string;
}

const TEXT = {
  en: {
    fileName: "meeting-log",
    sheet: "Meetings",
    headers: ["Student", "Date", "Start", "Length (minutes)", "Topic", "Who attended"],
    dateFormat: "dd/mm/yyyy",
    attendees: { student: "Student", parent: "Parent", teacher: "Teacher", other: "Other" },
  },
  tr: {
    fileName: "gorusme-kayitlari",
    sheet: "Görüşmeler",
    headers: ["Öğrenci", "Tarih", "Başlangıç", "Süre (dakika)", "Konu", "Katılanlar"],
    dateFormat: "dd\\.mm\\.yyyy",
    attendees: { student: "Öğrenci", parent: "Veli", teacher: "Öğretmen", other: "Diğer" },
  },
};

const COLUMN_WIDTHS = [28, 12, 10, 16, 40, 28];

/** The text format keeps a value such as "=1+1" from becoming a formula, even after an edit. */
const buildTextCell = (value: string): Cell => ({ type: String, format: "@", value });

function buildRow(meeting: LoggedMeeting, { locale, timeZone }: LogOptions): Row {
  const text = TEXT[locale];
  return [
    buildTextCell(meeting.studentName),
    // A date cell has no time zone and is written from the Date's UTC fields.
    { type: Date, format: text.dateFormat, value: new Date(toZonedDate(meeting.at, timeZone)) },
    buildTextCell(format(meeting.at, "HH:mm", { in: tz(timeZone) })),
    meeting.durationMinutes,
    buildTextCell(meeting.topic),
    buildTextCell(meeting.attendees.map((attendee) => text.attendees[attendee]).join(", ")),
  ];
}

export async function renderMeetingLog(
  meetings: LoggedMeeting[],
  options: LogOptions,
): Promise<GeneratedFile> {
  const text = TEXT[options.locale];
  const headerRow: Row = text.headers.map((value) => ({ value, fontWeight: "bold" }));
  const bytes = await writeXlsxFile(
    [headerRow, ...meetings.map((meeting) => buildRow(meeting, options))],
    {
      sheet: text.sheet,
      columns: COLUMN_WIDTHS.map((width) => ({ width })),
      stickyRowsCount: 1,
    },
  ).toArrayBuffer();
  return {
    fileName: `${text.fileName}_${options.from}_${options.to}.xlsx`,
    mediaType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    base64: Buffer.from(bytes).toString("base64"),
  };
}
