import type { SeatingRule } from "@waymark/contract/seating-rules";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { describeRule, type NamedStudent, RULE_ICONS } from "./seating-text";

interface Props {
  rule: SeatingRule;
  students: NamedStudent[];
  isMet: boolean;
  onRemove: ((rule: SeatingRule) => void) | undefined;
}

/** Memoised, so that a drag renders only the rules whose state changes. */
export const RuleRow = memo(function RuleRow({ rule, students, isMet, onRemove }: Props) {
  const { t } = useTranslation();
  const title = describeRule(rule, students);
  const tone = isMet ? "success" : "danger";
  return (
    <Row
      title={title}
      leading={<IconTile icon={RULE_ICONS[rule.kind]} tone={tone} />}
      pill={{ tone, text: t(isMet ? "seating.rules.met" : "seating.rules.unmet") }}
      trailingControl={
        onRemove && (
          <IconButton
            icon="close"
            label={t("seating.rules.remove", { rule: title })}
            onPress={() => onRemove(rule)}
          />
        )
      }
    />
  );
});
