import { useLocalSearchParams } from "expo-router";

import { useAlerts } from "../../hooks/alerts.hooks";
import { SentListScreen } from "../sent/SentListScreen";
import { SentAlertRow } from "./SentAlertRow";

export function SentAlertListScreen() {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <SentListScreen
      kind="alert"
      read={useAlerts(studentId)}
      renderRow={(alert) => <SentAlertRow alert={alert} />}
    />
  );
}
