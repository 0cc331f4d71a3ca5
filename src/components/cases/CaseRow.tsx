import type { CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { formatStaffName, getInitials } from "../../utils/names";
import { Avatar } from "../ui/Avatar";
import { Row } from "../ui/Row";
import { formatCaseStatus, STATUS_TONES } from "./case-text";

export function CaseRow({ studentCase }: { studentCase: CaseSummary }) {
  const { t } = useTranslation();
  const { id, studentName, className, status, ownerId, ownerName, overdueItemCount } = studentCase;
  const isOwn = ownerId === useMe().id;
  return (
    <Row
      title={joinDetails(studentName, className)}
      subtitle={joinDetails(formatCaseStatus(studentCase), !isOwn && formatStaffName(ownerName))}
      leading={<Avatar text={getInitials(studentName)} tone={STATUS_TONES[status]} />}
      pill={
        overdueItemCount > 0 && {
          text: t("cases.overdueCount", { count: overdueItemCount }),
          tone: "danger",
        }
      }
      onPress={() => router.push(`/cases/${id}`)}
    />
  );
}
