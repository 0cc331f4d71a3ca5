import { StyleSheet } from "react-native";

import { AppText } from "../ui/AppText";

/** Narrower desks use the smaller text. */
const WIDE_DESK_WIDTH = 64;

interface Props {
  name: string;
  deskWidth: number;
  color: string;
}

export function DeskName({ name, deskWidth, color }: Props) {
  return (
    <AppText
      variant={deskWidth < WIDE_DESK_WIDTH ? "smallLabel" : "chip"}
      color={color}
      // A second line would let a single word break in the middle.
      numberOfLines={name.includes(" ") ? 2 : 1}
      adjustsFontSizeToFit
      minimumFontScale={0.8}
      style={styles.name}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({ name: { textAlign: "center" } });
