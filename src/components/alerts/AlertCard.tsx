import type { Alert } from "@waymark/contract/alerts";
import { useTranslation } from "react-i18next";

import { MessageCard } from "../sent/MessageCard";
import { ALERT_KIND_STYLES } from "./alert-kinds";

export function AlertCard({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  return (
    <MessageCard
      pills={[{ ...ALERT_KIND_STYLES[alert.kind], text: t(`alerts.kinds.${alert.kind}`) }]}
      title={alert.title}
      text={alert.text}
      authorName={alert.fromName}
      createdAt={alert.createdAt}
    />
  );
}
