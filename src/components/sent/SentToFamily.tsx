import type { Alert } from "@waymark/contract/alerts";
import type { Task } from "@waymark/contract/tasks";
import { useTranslation } from "react-i18next";

import { SentAlertRow } from "../alerts/SentAlertRow";
import { TaskRow } from "../tasks/TaskRow";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { SendButtons } from "./SendButtons";

interface Props {
  studentId: string;
  /** The student's display name. */
  name: string;
  caseId: string;
  tasks: Task[];
  alerts: Alert[];
  isReadOnly: boolean;
}

/** A case's tasks and alerts, with what became of each. */
export function SentToFamily({ tasks, alerts, isReadOnly, ...audience }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("family.sentToFamily")} />
      <RowGroup emptyText={t("family.nothingSent")}>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {alerts.map((alert) => (
          <SentAlertRow key={alert.id} alert={alert} />
        ))}
      </RowGroup>
      {!isReadOnly && <SendButtons kinds={["task", "alert"]} {...audience} />}
    </>
  );
}
