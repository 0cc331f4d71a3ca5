import { isRuleMet, type Layout } from "@waymark/contract/seating-layout";
import type { SeatingRule } from "@waymark/contract/seating-rules";
import { useTranslation } from "react-i18next";

import { RowGroup } from "../ui/RowGroup";
import { RuleRow } from "./RuleRow";
import type { NamedStudent } from "./seating-text";

interface Props {
  layout: Layout;
  students: NamedStudent[];
  onRemove?: (rule: SeatingRule) => void;
}

export function RuleList({ layout: { rules, seats }, students, onRemove }: Props) {
  const { t } = useTranslation();
  return (
    <RowGroup emptyText={t("seating.rules.empty")}>
      {rules.map((rule, index) => (
        <RuleRow
          key={index}
          rule={rule}
          students={students}
          isMet={isRuleMet(rule, seats)}
          onRemove={onRemove}
        />
      ))}
    </RowGroup>
  );
}
