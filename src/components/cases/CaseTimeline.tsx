import type { Case } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme";
import { capitaliseText, formatRelativeDay, joinDetails } from "../../utils/format";
import { Button } from "../ui/Button";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { buildTimeline, type TimelineKind } from "./timeline";

const PAGE_SIZE = 20;

const ICONS: Record<TimelineKind, { icon: IconName; tone: Tone }> = {
  opened: { icon: "folder-open", tone: "warning" },
  monitoring_started: { icon: "pulse", tone: "primary" },
  monitoring_stopped: { icon: "arrow-undo", tone: "warning" },
  closed: { icon: "folder", tone: "neutral" },
  reopened: { icon: "folder-open", tone: "warning" },
  taken_over: { icon: "swap-horizontal", tone: "neutral" },
  meeting_held: { icon: "chatbubbles", tone: "primary" },
  meeting_planned: { icon: "calendar", tone: "primary" },
  item_added: { icon: "list", tone: "neutral" },
  item_done: { icon: "checkbox", tone: "success" },
  report_started: { icon: "document-text", tone: "neutral" },
  report_finalised: { icon: "lock-closed", tone: "success" },
  report_shared: { icon: "people", tone: "primary" },
  report_withdrawn: { icon: "eye-off", tone: "neutral" },
  task_sent: { icon: "paper-plane", tone: "primary" },
  task_done: { icon: "checkbox", tone: "success" },
  alert_sent: { icon: "notifications", tone: "primary" },
  alert_acknowledged: { icon: "checkmark-done", tone: "success" },
};

export function CaseTimeline({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const entries = buildTimeline(studentCase);
  return (
    <>
      <SectionHeader title={t("cases.timeline.title")} />
      <RowGroup>
        {entries.slice(0, shownCount).map(({ kind, at, detail, href }, index) => (
          <Row
            key={index}
            title={t(`cases.timeline.${kind}`)}
            subtitle={joinDetails(capitaliseText(formatRelativeDay(at)), detail)}
            leading={<IconTile {...ICONS[kind]} />}
            onPress={href ? () => router.push(href) : undefined}
          />
        ))}
      </RowGroup>
      {entries.length > shownCount && (
        <Button
          variant="secondary"
          label={t("cases.timeline.showEarlier")}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
