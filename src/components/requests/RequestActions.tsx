import type { MeetingRequest } from "@waymark/contract/requests";
import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCloseRequest } from "../../hooks/requests.hooks";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";

interface Props {
  request: MeetingRequest;
  onClose: () => void;
}

/** The ways in which a counsellor can answer a request. */
export function RequestActions({ request, onClose }: Props) {
  const { t } = useTranslation();
  const closeRequest = useCloseRequest();
  const { id, student, meetingId, caseId } = request;
  const isOpen = request.status !== "done";
  const params = { studentId: student.id, name: student.displayName, requestId: id };
  // Closing a case marks its request as done, so an open request's case accepts a meeting.
  const meetingParams = caseId ? { ...params, caseId } : params;

  function markDone() {
    // The sheet closes first, because iOS presents one modal at a time.
    onClose();
    return closeRequest.sendRequest(
      { params: { id } },
      {
        confirmation: {
          title: t("requests.markDoneTitle"),
          message: t("requests.markDoneText"),
          confirmLabel: t("requests.markDone"),
        },
        successMessage: t("requests.markedDone"),
      },
    );
  }

  const renderLink = (icon: IconName, title: string, href: Href) => (
    <Row
      title={title}
      leading={<IconTile icon={icon} />}
      onPress={() => {
        onClose();
        router.push(href);
      }}
    />
  );

  return (
    <RowGroup>
      {meetingId && renderLink("calendar", t("requests.seeMeeting"), `/meetings/${meetingId}`)}
      {isOpen &&
        !meetingId &&
        renderLink("calendar", t("requests.planMeeting"), {
          pathname: "/meetings/new",
          params: meetingParams,
        })}
      {caseId && renderLink("folder-open", t("attention.seeCase"), `/cases/${caseId}`)}
      {isOpen &&
        !caseId &&
        renderLink("folder-open", t("attention.openCase"), { pathname: "/cases/new", params })}
      {renderLink("person", t("attention.seeProfile"), `/students/${student.id}`)}
      {isOpen && (
        <Row
          title={t("requests.markDone")}
          leading={<IconTile icon="checkmark-circle" tone="success" />}
          write={closeRequest}
          onPress={markDone}
        />
      )}
    </RowGroup>
  );
}
