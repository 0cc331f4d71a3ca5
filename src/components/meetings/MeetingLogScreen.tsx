import { dateRangeSchema } from "@waymark/contract/exports";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { subDays } from "date-fns/subDays";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { useShareMeetingLog } from "../../hooks/meetings.hooks";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { formatDate } from "../../utils/format";
import { DateField } from "../form/DateField";
import { Button } from "../ui/Button";
import { ChipGroup } from "../ui/ChipGroup";
import { Footnote } from "../ui/Footnote";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";

const toRange = (from: Date, to: Date) => ({
  from: formatDate(from, "iso"),
  to: formatDate(to, "iso"),
});

function listPresets(today: Date) {
  const monday = startOfISOWeek(today);
  const lastMonthEnd = subDays(startOfMonth(today), 1);
  return [
    { name: "thisWeek", range: toRange(monday, today) },
    { name: "lastWeek", range: toRange(subDays(monday, 7), subDays(monday, 1)) },
    { name: "lastMonth", range: toRange(startOfMonth(lastMonthEnd), lastMonthEnd) },
  ] as const;
}

export function MeetingLogScreen() {
  const { t } = useTranslation();
  const presets = listPresets(parseISO(useMe().school.today));
  const { control, handleSubmit, setValue } = useSchemaForm(dateRangeSchema, presets[0].range);
  const { from, to } = useWatch({ control });
  const write = useShareMeetingLog();
  const shareLog = () => handleSubmit((query) => write.sendRequest({ query }))();

  return (
    <Screen
      title={t("meetingLog.title")}
      subtitle={t("meetingLog.subtitle")}
      footer={
        <Button
          icon="share-outline"
          label={t("meetingLog.export")}
          write={write}
          onPress={shareLog}
        />
      }
    >
      <ScrollBody>
        <ChipGroup
          label={t("meetingLog.period")}
          options={presets.map(({ name, range }) => ({
            value: range,
            label: t(`meetingLog.presets.${name}`),
          }))}
          value={presets.find(({ range }) => range.from === from && range.to === to)?.range}
          onChange={(range) => {
            if (!range) return;
            setValue("from", range.from);
            setValue("to", range.to, { shouldValidate: true });
          }}
        />
        <DateField control={control} name="from" label={t("meetingLog.from")} />
        <DateField control={control} name="to" label={t("meetingLog.to")} minDate={from} />
        <Footnote icon="grid-outline" text={t("meetingLog.contents")} />
        <Footnote text={t("meetingLog.visibility")} />
      </ScrollBody>
    </Screen>
  );
}
