import type { ReportSummary } from "@waymark/contract/reports";
import { router } from "expo-router";

import { formatDate } from "../../utils/format";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";

export function ReportRow({ report }: { report: ReportSummary }) {
  return (
    <Row
      title={report.title}
      subtitle={formatDate(report.date)}
      leading={<IconTile icon="document-text" />}
      onPress={() => router.push(`/reports/${report.id}`)}
    />
  );
}
