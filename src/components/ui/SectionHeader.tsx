import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme";
import { toUpperCase } from "../../utils/format";
import { AppText } from "./AppText";
import { LinkButton } from "./LinkButton";
import type { TouchableProps } from "./Touchable";

interface Props {
  title: string;
  /** Plain text on the right, such as a date. */
  detail?: string;
  /** A screen reader hears it as "label: title", which tells two "See all" links apart. */
  action?: Pick<TouchableProps, "label" | "onPress" | "write"> | false;
}

export function SectionHeader({ title, detail, action }: Props) {
  return (
    <View style={[styles.header, !action && styles.textOnly]}>
      <AppText
        role="heading"
        aria-label={title}
        variant="label"
        color={colors.mutedText}
        style={styles.title}
      >
        {toUpperCase(title)}
      </AppText>
      {detail ? (
        <AppText variant="label" color={colors.primary}>
          {detail}
        </AppText>
      ) : null}
      {action && (
        <LinkButton
          {...action}
          text={action.label}
          label={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins give the action a full touch target without spacing sections apart.
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.medium,
    minHeight: 44,
    marginTop: -8,
    marginBottom: -12,
  },
  // Keeps wrapped text clear of the next card.
  textOnly: { paddingVertical: spacing.medium },
  title: { letterSpacing: 0.4 },
  action: { alignItems: "flex-end" },
});
