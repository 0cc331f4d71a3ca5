import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme";
import { formatDate } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pill, type PillProps } from "../ui/Pill";

interface Props {
  pills: PillProps[];
  title: string;
  text: string;
  authorName: string;
  createdAt: string;
}

/** The content of a task or an alert, the same for its author and its recipient. */
export function MessageCard({ pills, title, text, authorName, createdAt }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.pills}>
        {pills.map((pill) => (
          <Pill key={pill.text} {...pill} />
        ))}
      </View>
      {title ? (
        <AppText role="heading" variant="figure" color={colors.primary}>
          {title}
        </AppText>
      ) : null}
      {text ? <AppText selectable>{text}</AppText> : null}
      <AppText variant="caption">
        {t("family.sentBy", { name: formatStaffName(authorName), date: formatDate(createdAt) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
});
