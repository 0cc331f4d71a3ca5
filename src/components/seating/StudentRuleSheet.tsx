import { seatingRuleSchema, type StudentRule } from "@waymark/contract/seating-rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import type { LayoutEditorProps } from "./editor-props";
import { addRule } from "./layout-edits";
import { StudentChips } from "./StudentChips";

interface Props extends LayoutEditorProps {
  kind: StudentRule["kind"];
  onClose: () => void;
}

export function StudentRuleSheet({ kind, layout, students, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const [studentIds, setStudentIds] = useState<string[]>([]);
  const requiredCount = kind === "front" ? 1 : 2;
  const rule = seatingRuleSchema.safeParse({ kind, studentIds }).data;

  function toggleStudent(studentId: string): void {
    setStudentIds(
      studentIds.includes(studentId)
        ? studentIds.filter((id) => id !== studentId)
        : [...studentIds, studentId].slice(-requiredCount),
    );
  }

  function submitRule(): void {
    if (rule) onChange(addRule(layout, rule));
    onClose();
  }

  return (
    <Sheet title={t(`seating.rules.kinds.${kind}.name`)} onClose={onClose}>
      <ScrollBody>
        <AppText>{t(`seating.rules.kinds.${kind}.instruction`)}</AppText>
        <StudentChips
          students={students}
          isSelected={(studentId) => studentIds.includes(studentId)}
          onToggle={toggleStudent}
        />
        <Button label={t("seating.rules.add")} disabled={!rule} onPress={submitRule} />
      </ScrollBody>
    </Sheet>
  );
}
