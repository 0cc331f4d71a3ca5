import type { MeetingRequest } from "@waymark/contract/requests";

import { useMe } from "../../hooks/me.hooks";
import { capitaliseText, formatRelativeDay, joinDetails } from "../../utils/format";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { buildStatusPill, describeSender } from "./request-text";

interface Props {
  request: MeetingRequest;
  /** False where the screen is already about one student. */
  showsStudent: boolean;
  onPress: (request: MeetingRequest) => void;
}

export function RequestRow({ request, showsStudent, onPress }: Props) {
  const isCounsellor = useMe().role === "counsellor";
  const pill = buildStatusPill(request.status);
  return (
    <Row
      title={request.reason}
      titleLineCount={2}
      subtitle={joinDetails(
        showsStudent && request.student.displayName,
        isCounsellor && describeSender(request.sender),
        capitaliseText(formatRelativeDay(request.createdAt)),
      )}
      leading={<IconTile icon="chatbubbles" tone={pill.tone} />}
      pill={pill}
      onPress={() => onPress(request)}
    />
  );
}
