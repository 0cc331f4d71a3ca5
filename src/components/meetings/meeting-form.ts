import { dateSchema } from "@waymark/contract/common";
import { type MeetingFields, meetingFieldsSchema } from "@waymark/contract/meetings";
import { withMessage } from "@waymark/contract/validation";
import { parseISO } from "date-fns/parseISO";
import * as z from "zod";

import { formatDate } from "../../utils/format";

const timeSchema = z
  .string()
  .refine(
    (time) => /^([01]?\d|2[0-3]):[0-5]\d$/.test(time),
    withMessage({ en: "Enter a time such as 14:30.", tr: "14:30 gibi bir saat yazın." }),
  );

/** The form edits `at` as a date and a time, in the phone's time zone. */
export const meetingFormSchema = meetingFieldsSchema
  .omit({ at: true })
  .extend({ date: dateSchema, time: timeSchema })
  .transform(({ date, time, ...fields }): MeetingFields => ({
    ...fields,
    at: parseISO(`${date}T${time.padStart(5, "0")}`).toISOString(),
  }));
export type MeetingFormValues = z.input<typeof meetingFormSchema>;

export function toFormValues({
  at,
  notes,
  durationMinutes,
  topic,
  attendees,
}: MeetingFields): MeetingFormValues {
  const date = formatDate(at, "iso");
  const time = formatDate(at, "time");
  return { notes, date, time, durationMinutes, topic, attendees };
}
