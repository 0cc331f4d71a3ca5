import type { DeskRule } from "@waymark/contract/seating-rules";
import { useTranslation } from "react-i18next";

import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import { DeskGrid } from "./DeskGrid";
import type { LayoutEditorProps } from "./editor-props";
import { toggleDeskRule } from "./layout-edits";

interface Props extends LayoutEditorProps {
  kind: DeskRule["kind"];
  onClose: () => void;
}

export function DeskRuleSheet({ kind, layout, students, onChange, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`seating.rules.kinds.${kind}.name`)} onClose={onClose}>
      <ScrollBody>
        <AppText>{t(`seating.rules.kinds.${kind}.instruction`)}</AppText>
        <DeskGrid
          layout={layout}
          students={students}
          onPressDesk={(desk) => onChange(toggleDeskRule(layout, kind, desk))}
        />
        <Button label={t("seating.rules.done")} onPress={onClose} />
      </ScrollBody>
    </Sheet>
  );
}
