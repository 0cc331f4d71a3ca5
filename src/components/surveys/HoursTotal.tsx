import {
  MAX_DAILY_HOURS,
  parseHours,
  sumHours,
  type SurveyAnswerInput,
  type SurveyAnswerValues,
  TOTAL_HOURS_MESSAGE,
} from "@waymark/contract/screen-time";
import { useEffect } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getLocale } from "../../i18n/i18n";
import { spacing, tones } from "../../theme";
import { announceText } from "../../utils/announce";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { formatHours } from "./survey-text";

interface Props {
  control: Control<SurveyAnswerInput, unknown, SurveyAnswerValues>;
}

/** The live total of the form's hours. Text that is not a number counts as 0. */
export function HoursTotal({ control }: Props) {
  const { t } = useTranslation();
  const inputs = useWatch({ control, name: "hoursByCategory" });
  const total = sumHours(Object.values(inputs).map((input) => parseHours(input) || 0));
  const errorMessage = total > MAX_DAILY_HOURS ? TOTAL_HOURS_MESSAGE[getLocale()] : undefined;
  const { color, tint } = tones[errorMessage ? "danger" : "primary"];

  useEffect(() => {
    if (errorMessage) announceText(errorMessage);
  }, [errorMessage]);

  return (
    <Card
      style={[styles.card, { backgroundColor: tint, borderColor: errorMessage ? color : tint }]}
    >
      <View accessible style={styles.total}>
        <AppText variant="button">{t("surveys.total")}</AppText>
        <AppText variant="button" color={color}>
          {formatHours(total)}
        </AppText>
      </View>
      {errorMessage && <Footnote icon="alert-circle" color={color} text={errorMessage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny },
  total: { flexDirection: "row", justifyContent: "space-between", gap: spacing.small },
});
