import type { MeetingRequest } from "@waymark/contract/requests";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { formatDate, joinDetails } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";
import { buildStatusPill, describeSender } from "./request-text";
import { RequestActions } from "./RequestActions";

interface Props {
  request: MeetingRequest;
  onClose: () => void;
}

export function RequestSheet({ request, onClose }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  const isCounsellor = role === "counsellor";
  const { student, sender, status } = request;
  return (
    <Sheet title={joinDetails(student.displayName, student.className)} onClose={onClose}>
      <ScrollBody>
        <RowGroup>
          <Row
            title={isCounsellor ? describeSender(sender) : t(`requests.statusTexts.${status}`)}
            subtitle={t("requests.sentAt", { time: formatDate(request.createdAt, "dateTime") })}
            pill={buildStatusPill(status)}
          />
        </RowGroup>
        <Card>
          <AppText variant="label">{t("requests.reason")}</AppText>
          <AppText selectable>{request.reason}</AppText>
          {request.alreadyTried !== "" && (
            <>
              <AppText variant="label">{t("requests.alreadyTried")}</AppText>
              <AppText selectable>{request.alreadyTried}</AppText>
            </>
          )}
        </Card>
        {isCounsellor && <RequestActions request={request} onClose={onClose} />}
        <Footnote text={t(`requests.visibility.${role}`)} />
      </ScrollBody>
    </Sheet>
  );
}
