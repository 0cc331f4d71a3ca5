import { isStaffRole } from "@waymark/contract/common";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";

interface Props {
  studentId: string;
  /** Names the child in the header of a parent's form. */
  studentName?: string;
}

/** A student's or a parent's links to a new request and to their sent ones. Staff see nothing. */
export function AskToMeetLinks({ studentId, studentName }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  if (isStaffRole(role)) return null;

  const params = studentName ? { studentId, name: studentName } : { studentId };
  return (
    <RowGroup>
      <Row
        title={t("requests.askToMeet")}
        subtitle={t("requests.askToMeetHint")}
        leading={<IconTile icon="chatbubbles" />}
        onPress={() => router.push({ pathname: "/requests/new", params })}
      />
      <Row
        title={t("requests.statusOfRequests")}
        leading={<IconTile icon="time" tone="neutral" />}
        onPress={() => router.push({ pathname: "/requests", params })}
      />
    </RowGroup>
  );
}
