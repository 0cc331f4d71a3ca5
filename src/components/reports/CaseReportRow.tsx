import type { CaseReport } from "@waymark/contract/reports";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { formatDate, joinDetails } from "../../utils/format";
import { formatStaffName } from "../../utils/names";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";

const STATE_TONES = { draft: "warning", final: "primary", shared: "success" } as const;

export function CaseReportRow({ report }: { report: CaseReport }) {
  const { t } = useTranslation();
  const state = report.isShared ? "shared" : report.status;
  return (
    <Row
      title={report.title}
      subtitle={joinDetails(formatDate(report.date), formatStaffName(report.authorName))}
      leading={<IconTile icon="document-text" />}
      pill={{ text: t(`reports.states.${state}`), tone: STATE_TONES[state] }}
      onPress={() => router.push(`/reports/${report.id}`)}
    />
  );
}
