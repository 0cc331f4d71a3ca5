import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone, tones } from "../../theme";
import { announceText } from "../../utils/announce";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface Props {
  tone: Tone;
  title: string;
  text?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ tone, title, text, icon = "alert-circle", children }: Props) {
  const { color, tint } = tones[tone];
  const isAlert = tone === "danger";

  useEffect(() => {
    if (isAlert) announceText(title);
  }, [isAlert, title]);

  return (
    <Card
      role={isAlert ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: color }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <AppText variant="button" color={color}>
          {title}
        </AppText>
        {text ? <AppText variant="note">{text}</AppText> : null}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "flex-start", gap: spacing.small },
  body: { flex: 1, gap: spacing.tiny },
});
