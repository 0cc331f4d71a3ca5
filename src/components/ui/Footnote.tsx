import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props {
  text: string;
  /** The default eye marks the line that says who else can see something. */
  icon?: IconName;
  color?: string;
}

export function Footnote({ text, icon = "eye-outline", color }: Props) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: "row", alignItems: "flex-start", gap: spacing.small },
});
