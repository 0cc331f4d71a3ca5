import { useLocalSearchParams } from "expo-router";

import { useAlerts } from "../../hooks/alerts.hooks";
import { SentListScreen } from "../sent/SentListScreen";
import { SentAlertRow } from "./SentAlertRow";

export function SentAlertListScreen() {
  const { studentId, name } = useLocalSearchParams<{ studentId: string; name?: string }>();
  return (
    <SentListScreen
      kind="alert"
      studentName={name}
      read={useAlerts(studentId)}
      renderRow={(alert) => <SentAlertRow alert={alert} />}
    />
  );
}
