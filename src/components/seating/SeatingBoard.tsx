import type { SeatingRule } from "@waymark/contract/seating-rules";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Footnote } from "../ui/Footnote";
import { SectionHeader } from "../ui/SectionHeader";
import { DeskGrid } from "./DeskGrid";
import type { LayoutEditorProps } from "./editor-props";
import { listUnseatedStudents, removeRule } from "./layout-edits";
import { RuleList } from "./RuleList";
import { RulesHeader } from "./RulesHeader";
import { findStudent } from "./seating-text";
import { StudentChips } from "./StudentChips";
import { useSeatMoves } from "./useSeatMoves";

interface Props extends LayoutEditorProps {
  /** Shown between the tray and the rules. */
  children: ReactNode;
}

/** The grid, the tray and the rules: the parts that follow a drag or a selection. */
export function SeatingBoard({ layout, students, onChange, children }: Props) {
  const { t } = useTranslation();
  const moves = useSeatMoves(layout, onChange);
  const unseatedStudents = listUnseatedStudents(layout, students);
  const handleRemove = useCallback(
    (rule: SeatingRule) => onChange(removeRule(layout, rule)),
    [layout, onChange],
  );

  function getHint(): string {
    if (!moves.selection)
      return t(layout.seats.length > 0 ? "seating.moveHint" : "seating.startHint");
    const student = findStudent(students, moves.selection.studentId);
    return student
      ? t("seating.selectedStudentHint", { name: student.displayName })
      : t("seating.selectedDeskHint");
  }

  return (
    <>
      <DeskGrid layout={layout} students={students} moves={moves} onPressDesk={moves.tapDesk} />
      <View aria-live="polite">
        <Footnote icon="hand-left-outline" text={getHint()} />
      </View>
      {unseatedStudents.length > 0 && (
        <>
          <SectionHeader
            title={t("seating.tray")}
            detail={t("classes.studentCount", { count: unseatedStudents.length })}
          />
          <StudentChips
            students={unseatedStudents}
            isSelected={(studentId) => studentId === moves.selection?.studentId}
            onToggle={moves.tapTrayStudent}
          />
        </>
      )}
      {children}
      <RulesHeader layout={layout} students={students} onChange={onChange} />
      <RuleList layout={moves.previewLayout} students={students} onRemove={handleRemove} />
    </>
  );
}
