import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, tones } from "../../theme";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { SectionHeader } from "../ui/SectionHeader";

export function TypicalTasks({ tasks }: { tasks: string[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("careers.detail.tasks")} />
      <Card role="list">
        {tasks.map((task, index) => (
          <View key={index} role="listitem" style={styles.task}>
            <AppText aria-hidden variant="button" color={tones.success.color}>
              •
            </AppText>
            <AppText style={styles.text}>{task}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: "row", gap: spacing.small },
  text: { flex: 1 },
});
