import { useTranslation } from "react-i18next";

import { useSessionStore } from "../../store/session.store";
import { formatDate } from "../../utils/format";
import { Notice } from "../ui/Notice";

export function SignedOutNotice() {
  const { t } = useTranslation();
  const notice = useSessionStore((state) => state.notice);
  if (!notice) return null;
  if (notice.kind === "sessionEnded")
    return <Notice tone="warning" icon="time" title={t("auth.sessionEnded")} />;
  return (
    <Notice
      tone="warning"
      icon="hourglass"
      title={t("auth.deletionPending")}
      text={t("auth.deletionDue", { date: formatDate(notice.dueDate, "long") })}
    />
  );
}
