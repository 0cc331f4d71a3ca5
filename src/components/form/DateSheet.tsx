import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DatePicker from "react-native-ui-datepicker";

import { getLocale } from "../../i18n/i18n";
import { colors, radii, typography } from "../../theme";
import { formatDate } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";

const MONDAY = 1;

/** All dates are `YYYY-MM-DD`. */
interface Props {
  title: string;
  value: string | undefined;
  minDate?: string;
  maxDate?: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, minDate, maxDate, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [shownMonth, setShownMonth] = useState(() =>
    parseISO(value ?? minDate ?? formatDate(Date.now(), "iso")),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollBody>
        {/* The library's own header has English-only labels. */}
        <View style={styles.header}>
          <IconButton
            variant="outlined"
            icon="chevron-back"
            label={t("form.previousMonth")}
            onPress={() => setShownMonth(addMonths(shownMonth, -1))}
          />
          <AppText variant="strong">{formatDate(shownMonth, "month")}</AppText>
          <IconButton
            variant="outlined"
            icon="chevron-forward"
            label={t("form.nextMonth")}
            onPress={() => setShownMonth(addMonths(shownMonth, 1))}
          />
        </View>
        <DatePicker
          key={shownMonth.getTime()}
          mode="single"
          hideHeader
          locale={getLocale()}
          firstDayOfWeek={MONDAY}
          month={shownMonth.getMonth()}
          year={shownMonth.getFullYear()}
          date={value}
          minDate={minDate}
          maxDate={maxDate}
          styles={calendarStyles}
          onChange={({ date }) => {
            onPick(formatDate(date as Date, "iso"));
            onClose();
          }}
        />
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

const calendarStyles = {
  day: { borderRadius: radii.chip },
  day_label: { ...typography.body, color: colors.text },
  weekday_label: { ...typography.label, color: colors.mutedText },
  today: { borderWidth: 1, borderColor: colors.fieldBorder },
  selected: { backgroundColor: colors.primary },
  selected_label: { ...typography.button, color: colors.onBar },
  disabled_label: { opacity: 0.35 },
};
