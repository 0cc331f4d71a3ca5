import { MEETING_ATTENDEES, type MeetingFields } from "@waymark/contract/meetings";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CheckboxListField } from "../form/CheckboxListField";
import { ChipField } from "../form/ChipField";
import { DateField } from "../form/DateField";
import { TextField } from "../form/TextField";
import { TimeField } from "../form/TimeField";
import { Footnote } from "../ui/Footnote";
import { WrapRow } from "../ui/WrapRow";
import type { MeetingFormValues } from "./meeting-form";
import { formatDuration } from "./meeting-text";

const DURATION_MINUTES = [5, 10, 15, 20, 30, 40, 60, 90];

interface Props {
  control: Control<MeetingFormValues, unknown, MeetingFields>;
  /** `log` focuses the notes. `plan`, which answers a request, starts with the date instead. */
  mode: "log" | "plan" | "edit";
}

export function MeetingFormFields({ control, mode }: Props) {
  const { t } = useTranslation();
  const notesField = (
    <>
      <TextField
        control={control}
        name="notes"
        label={t("meetings.notes")}
        multiline
        autoFocus={mode === "log"}
      />
      <Footnote text={t("cases.visibility")} />
    </>
  );

  return (
    <>
      {mode !== "plan" && notesField}
      <WrapRow minChildWidth={170}>
        <DateField control={control} name="date" label={t("meetings.date")} />
        <TimeField control={control} name="time" label={t("meetings.time")} />
      </WrapRow>
      {mode === "plan" && (
        <>
          <Footnote icon="information-circle-outline" text={t("meetings.planHint")} />
          {notesField}
        </>
      )}
      <TextField
        control={control}
        name="topic"
        label={t("meetings.topic")}
        hint={t("meetings.topicHint")}
      />
      <ChipField
        control={control}
        name="durationMinutes"
        label={t("meetings.duration")}
        options={DURATION_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        isOptional
      />
      <CheckboxListField
        control={control}
        name="attendees"
        label={t("meetings.whoAttended")}
        options={MEETING_ATTENDEES.map((value) => ({
          value,
          label: t(`meetings.attendees.${value}`),
        }))}
      />
    </>
  );
}
