import type { Desk } from "@waymark/contract/seating-rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, tones } from "../../theme";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { DeskName } from "./DeskName";
import { getDeskFrame, type GridMetrics } from "./grid-metrics";
import { type NamedStudent, toDeskNumbers } from "./seating-text";

export type DeskHighlight = "selected" | "dragSource" | "dropTarget";

interface Props extends Desk {
  metrics: GridMetrics;
  student: NamedStudent | undefined;
  isBlocked: boolean;
  isPinned: boolean;
  hasUnmetRule: boolean;
  highlight: DeskHighlight | undefined;
  onPress: ((desk: Desk) => void) | undefined;
}

/** Memoised, so that a drag renders only the desks whose state changes. */
export const DeskCell = memo(function DeskCell(props: Props) {
  const { row, col, metrics, student, isBlocked, isPinned, hasUnmetRule, highlight, onPress } =
    props;
  const { t } = useTranslation();
  const desk = { row, col };
  const isSelected = highlight === "selected";
  const pickColor = (color: string) => (isSelected ? colors.onBar : color);

  const occupant =
    student?.displayName ?? t(isBlocked ? "seating.desk.blocked" : "seating.desk.empty");
  const label = [
    t("seating.desk.label", { occupant, ...toDeskNumbers(desk) }),
    isPinned && t("seating.desk.pinned"),
    hasUnmetRule && t("seating.desk.unmet"),
    isSelected && t("seating.desk.selected"),
  ]
    .filter(Boolean)
    .join(", ");

  const style = [
    styles.desk,
    getDeskFrame(metrics, desk),
    !student && (isBlocked ? styles.blocked : styles.empty),
    hasUnmetRule && styles.unmet,
    highlight && styles[highlight],
  ];
  const content = (
    <>
      {isBlocked && <Icon name="close" size={18} />}
      {student && (
        <View style={[styles.name, highlight === "dragSource" && styles.hidden]}>
          <DeskName
            name={student.shortName}
            deskWidth={metrics.deskWidth}
            color={pickColor(colors.text)}
          />
        </View>
      )}
      <View style={styles.badges}>
        {isPinned && <Icon name="lock-closed" size={11} color={pickColor(tones.warning.color)} />}
        {hasUnmetRule && (
          <Icon name="alert-circle" size={12} color={pickColor(tones.danger.color)} />
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={() => onPress(desk)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  desk: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  empty: { borderStyle: "dashed", borderColor: colors.fieldBorder, backgroundColor: colors.page },
  blocked: { borderColor: colors.page, backgroundColor: colors.page },
  unmet: { borderColor: tones.danger.color, backgroundColor: tones.danger.tint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dragSource: {
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: tones.primary.tint,
  },
  dropTarget: {
    borderWidth: 2,
    borderColor: tones.success.color,
    backgroundColor: tones.success.tint,
  },
  name: { alignSelf: "stretch" },
  hidden: { opacity: 0 },
  badges: { position: "absolute", top: 2, right: 3, flexDirection: "row" },
});
