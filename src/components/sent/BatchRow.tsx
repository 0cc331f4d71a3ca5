import type { BatchSummary } from "@waymark/contract/batches";
import { useTranslation } from "react-i18next";

import { capitaliseText, formatRelativeDay, joinDetails } from "../../utils/format";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { SENT_KIND_ICONS } from "./sent-kinds";

export function BatchRow({ batch, onPress }: { batch: BatchSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const { kind, completedCount, recordCount } = batch;
  return (
    <Row
      title={batch.title ?? t(`family.kinds.${kind}.name`)}
      titleLineCount={2}
      subtitle={joinDetails(
        capitaliseText(formatRelativeDay(batch.createdAt)),
        t(`family.kinds.${kind}.progress`, { completedCount, recordCount }),
      )}
      leading={<IconTile icon={SENT_KIND_ICONS[kind]} />}
      onPress={onPress}
    />
  );
}
