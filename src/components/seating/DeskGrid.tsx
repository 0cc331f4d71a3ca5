import {
  findSeatAt,
  getDeskKey,
  isDeskBlocked,
  isRuleMet,
  type Layout,
  listDesks,
} from "@waymark/contract/seating-layout";
import { type Desk, isSameDesk, type SeatingRule } from "@waymark/contract/seating-rules";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, spacing, tones } from "../../theme";
import { toUpperCase } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { Footnote } from "../ui/Footnote";
import { DeskCell, type DeskHighlight } from "./DeskCell";
import { DragLayer } from "./DragLayer";
import { findStudent, type NamedStudent } from "./seating-text";
import { useGridMetrics } from "./useGridMetrics";
import type { SeatMoves } from "./useSeatMoves";

interface Props {
  layout: Layout;
  students: NamedStudent[];
  /** Omit it for a read-only grid. */
  onPressDesk?: (desk: Desk) => void;
  /** Turns dragging on. */
  moves?: SeatMoves;
}

const collectStudentIds = (rules: SeatingRule[]) =>
  new Set<string | undefined>(rules.flatMap((rule) => rule.studentIds));

function getHighlight(desk: Desk, { drag, selection }: SeatMoves): DeskHighlight | undefined {
  if (drag && isSameDesk(desk, drag.source)) return "dragSource";
  if (drag?.target && isSameDesk(desk, drag.target)) return "dropTarget";
  if (selection?.desk && isSameDesk(desk, selection.desk)) return "selected";
  return undefined;
}

export function DeskGrid({ layout, students, onPressDesk, moves }: Props) {
  const { t } = useTranslation();
  const { metrics, isScrollable } = useGridMetrics(layout);
  const previewSeats = (moves?.previewLayout ?? layout).seats;
  const pinnedIds = collectStudentIds(layout.rules.filter((rule) => rule.kind === "pinned"));
  const unmetIds = collectStudentIds(layout.rules.filter((rule) => !isRuleMet(rule, previewSeats)));

  const desks = (
    <View style={{ width: metrics.width, height: metrics.height }}>
      {listDesks(layout).map((desk) => {
        const studentId = findSeatAt(layout.seats, desk)?.studentId;
        const isBlocked = isDeskBlocked(layout.rules, desk);
        return (
          <DeskCell
            key={getDeskKey(desk)}
            {...desk}
            metrics={metrics}
            student={findStudent(students, studentId)}
            isBlocked={isBlocked}
            isPinned={pinnedIds.has(studentId)}
            hasUnmetRule={unmetIds.has(studentId)}
            highlight={moves && !isBlocked ? getHighlight(desk, moves) : undefined}
            onPress={onPressDesk}
          />
        );
      })}
    </View>
  );

  return (
    <View style={styles.room}>
      <View style={styles.front}>
        <AppText variant="smallLabel" color={colors.onBar}>
          {toUpperCase(t("seating.front"))}
        </AppText>
      </View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.scrollContent}
      >
        {moves ? (
          <DragLayer
            metrics={metrics}
            seats={layout.seats}
            handlers={moves.dragHandlers}
            draggedName={findStudent(students, moves.drag?.source.studentId)?.shortName}
          >
            {desks}
          </DragLayer>
        ) : (
          desks
        )}
      </ScrollView>
      {isScrollable && <Footnote icon="swap-horizontal-outline" text={t("seating.scrollHint")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { gap: spacing.small },
  front: {
    alignSelf: "center",
    alignItems: "center",
    minWidth: "66%",
    paddingVertical: 5,
    paddingHorizontal: spacing.medium,
    borderRadius: 6,
    backgroundColor: tones.success.color,
  },
  // A wide grid scrolls out to the screen's edges.
  scroller: { marginHorizontal: -spacing.gutter },
  scrollContent: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
});
