import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { spacing } from "../../theme";
import { IconTile } from "../ui/IconTile";
import { LinkButton } from "../ui/LinkButton";
import { Row } from "../ui/Row";

interface Props {
  studentId: string;
  /** Names the child in the header of a parent's form. */
  studentName?: string;
}

export function AskToMeetRow({ studentId, studentName }: Props) {
  const { t } = useTranslation();
  const params = studentName ? { studentId, name: studentName } : { studentId };
  return (
    <Row
      title={t("requests.askToMeet")}
      subtitle={t("requests.askToMeetHint")}
      leading={<IconTile icon="chatbubbles" />}
      onPress={() => router.push({ pathname: "/requests/new", params })}
      trailingControl={
        <LinkButton
          text={t("requests.status")}
          label={t("requests.statusOfRequests")}
          onPress={() => router.push({ pathname: "/requests", params })}
          style={{ paddingHorizontal: spacing.medium }}
        />
      }
    />
  );
}
