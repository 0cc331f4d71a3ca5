import { sumHours } from "@waymark/contract/screen-time";
import type { SurveyAnswer } from "@waymark/contract/surveys";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { formatDate } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { SectionHeader } from "../ui/SectionHeader";
import { HoursTiles } from "./HoursTiles";
import { formatHours } from "./survey-text";

export function AnswerSummary({ title, answer }: { title: string; answer: SurveyAnswer }) {
  const { t } = useTranslation();
  const totalHours = sumHours(Object.values(answer.hoursByCategory));
  const lines = [
    { label: t("surveys.total"), value: formatHours(totalHours) },
    { label: t("surveys.bedtimeUse"), value: t(answer.bedtimeUse ? "common.yes" : "common.no") },
  ];
  return (
    <>
      <SectionHeader title={title} detail={formatDate(answer.submittedAt)} />
      <Card>
        <HoursTiles hoursByCategory={answer.hoursByCategory} />
        {lines.map(({ label, value }) => (
          <View key={label} accessible style={styles.line}>
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="button">{value}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.medium },
  label: { flex: 1 },
});
