import type { CaseSummary } from "@waymark/contract/cases";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { joinDetails } from "../../utils/format";
import { formatStaffName, getInitials } from "../../utils/names";
import { Avatar } from "../ui/Avatar";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { formatCaseStatus, STATUS_TONES } from "./case-text";

interface Props {
  studentCase: CaseSummary;
  /** False on the student's own profile. */
  hasStudentName?: boolean;
}

export function CaseRow({ studentCase, hasStudentName = true }: Props) {
  const { t } = useTranslation();
  const { id, studentName, className, status, ownerId, ownerName, overdueItemCount } = studentCase;
  const statusText = formatCaseStatus(studentCase);
  const colleagueName = ownerId === useMe().id ? null : formatStaffName(ownerName);
  const tone = STATUS_TONES[status];
  const content = hasStudentName
    ? {
        title: joinDetails(studentName, className),
        subtitle: joinDetails(statusText, colleagueName),
        leading: <Avatar text={getInitials(studentName)} tone={tone} />,
      }
    : {
        title: statusText,
        subtitle: colleagueName,
        leading: <IconTile icon="folder-open" tone={tone} />,
      };

  return (
    <Row
      {...content}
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
