import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { describeRow, RowContent, type RowContentProps } from "./RowContent";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends RowContentProps, Partial<Pick<TouchableProps, "onPress" | "write">> {
  /** Controls with their own action. They sit outside the row's touch target. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function Row({ onPress, write, leadingControl, trailingControl, ...content }: Props) {
  return (
    <View style={styles.row}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      {onPress ? (
        <Touchable label={describeRow(content)} onPress={onPress} write={write} style={styles.main}>
          <RowContent {...content}>
            {!content.pill && !trailingControl && <Icon name="chevron-forward" size={18} />}
          </RowContent>
        </Touchable>
      ) : (
        <View style={styles.main}>
          <RowContent {...content} />
        </View>
      )}
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

// The negative margins align a control's icon, not its larger touch target, with the card's edge.
const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1 },
  leadingControl: { marginLeft: -10 },
  trailingControl: { marginRight: -10 },
});
