import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, tones } from "../../theme";
import { toUpperCase } from "../../utils/format";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** Pass it to `WrapRow` as `minChildWidth`. */
export const MIN_TILE_WIDTH = 90;

interface Props {
  value: string | number;
  label: string;
  caption?: string;
  tone: Tone;
  onPress?: () => void;
}

export function FigureTile({ value, label, caption, tone, onPress }: Props) {
  const style = [styles.tile, { backgroundColor: tones[tone].tint }];
  const content = (
    <>
      <AppText variant="figure" color={tones[tone].color}>
        {value}
      </AppText>
      <AppText variant="smallLabel">{toUpperCase(label)}</AppText>
      {caption ? <AppText variant="small">{caption}</AppText> : null}
    </>
  );
  return onPress ? (
    <Touchable
      label={[`${value} ${label}`, caption].filter(Boolean).join(", ")}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: "flex-start",
    borderRadius: radii.card,
    paddingVertical: spacing.medium,
    paddingLeft: 10,
    paddingRight: 2,
  },
});
