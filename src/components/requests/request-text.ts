import type { MeetingRequest, RequestStatus } from "@waymark/contract/requests";

import { i18n } from "../../i18n/i18n";
import type { Tone } from "../../theme";
import { formatStaffName } from "../../utils/names";
import type { PillProps } from "../ui/Pill";

const STATUS_TONES: Record<RequestStatus, Tone> = {
  waiting: "warning",
  planned: "primary",
  done: "success",
};

export function buildStatusPill(status: RequestStatus): PillProps {
  return { text: i18n.t(`requests.statuses.${status}`), tone: STATUS_TONES[status] };
}

export function describeSender({ role, displayName }: MeetingRequest["sender"]): string {
  if (role === "student") return i18n.t("requests.fromStudent");
  if (role === "parent") return i18n.t("requests.fromParent", { name: displayName });
  return i18n.t("requests.fromTeacher", { name: formatStaffName(displayName) });
}
