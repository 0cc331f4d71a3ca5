import { MAX_RULE_COUNT } from "@waymark/contract/seating-layout";
import { RULE_KINDS, type RuleKind } from "@waymark/contract/seating-rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../store/toast.store";
import { MenuSheet } from "../ui/MenuSheet";
import { SectionHeader } from "../ui/SectionHeader";
import { DeskRuleSheet } from "./DeskRuleSheet";
import type { LayoutEditorProps } from "./editor-props";
import { RULE_ICONS } from "./seating-text";
import { StudentRuleSheet } from "./StudentRuleSheet";

/** The heading of the rules, with the sheets that add one. */
export function RulesHeader(editor: LayoutEditorProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"menu" | RuleKind>();
  const closeSheet = () => setSheet(undefined);

  function openMenu(): void {
    if (editor.layout.rules.length < MAX_RULE_COUNT) setSheet("menu");
    else showToast(t("seating.rules.limitReached", { limit: MAX_RULE_COUNT }), "danger");
  }

  return (
    <>
      <SectionHeader
        title={t("seating.rules.ownTitle")}
        action={{ label: t("common.add"), onPress: openMenu }}
      />
      {sheet === "menu" && (
        <MenuSheet
          title={t("seating.rules.add")}
          items={RULE_KINDS.map((kind) => ({
            icon: RULE_ICONS[kind],
            label: t(`seating.rules.kinds.${kind}.name`),
            description: t(`seating.rules.kinds.${kind}.meaning`),
            onPress: () => setSheet(kind),
          }))}
          onClose={closeSheet}
        />
      )}
      {(sheet === "front" || sheet === "together" || sheet === "apart") && (
        <StudentRuleSheet {...editor} kind={sheet} onClose={closeSheet} />
      )}
      {(sheet === "pinned" || sheet === "blocked") && (
        <DeskRuleSheet {...editor} kind={sheet} onClose={closeSheet} />
      )}
    </>
  );
}
