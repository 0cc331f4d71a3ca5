import { isRuleMet, type Layout } from "@waymark/contract/seating-layout";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import type { Arrangement } from "./useArrangement";

interface Props {
  layout: Layout;
  studentCount: number;
  arrangement: Arrangement;
}

/** Offered once a layout has seats, while students wait in the tray or a rule is not met. */
export function RepairButton({ layout: { seats, rules }, studentCount, arrangement }: Props) {
  const { t } = useTranslation();
  const isEveryoneSeated = seats.length === studentCount;
  const isComplete = isEveryoneSeated && rules.every((rule) => isRuleMet(rule, seats));
  if (seats.length === 0 || isComplete) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="color-wand-outline"
      label={t(isEveryoneSeated ? "seating.rules.meetRules" : "seating.rules.seatEveryone")}
      {...arrangement.repair}
    />
  );
}
