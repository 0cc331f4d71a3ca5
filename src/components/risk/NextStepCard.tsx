import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { chooseNextStep } from "./next-step";
import type { CurrentRisk } from "./useCurrentRisk";

export function NextStepCard({ risk }: { risk: CurrentRisk }) {
  const { t } = useTranslation();
  const { kind, indexGain } = chooseNextStep(
    risk.current,
    risk.flags,
    useMe().school.passMarkPercent,
  );
  const gainText = indexGain
    ? ` ${t(kind === "attendance" ? "risk.attendanceGain" : "risk.gradeGain", { count: indexGain })}`
    : "";
  return (
    <RowGroup>
      <Row
        title={t("risk.nextStep")}
        subtitle={t(`risk.steps.${kind}`) + gainText}
        leading={<IconTile icon="trending-up" tone="success" />}
      />
    </RowGroup>
  );
}
