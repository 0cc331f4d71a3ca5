import { BATCH_KINDS } from "@waymark/contract/batches";
import type { FamilySectionData } from "@waymark/contract/profile-sections/family";
import type { Student } from "@waymark/contract/students";

import { SentAlertRow } from "../alerts/SentAlertRow";
import { SendButtons } from "../sent/SendButtons";
import { SentSection } from "../sent/SentSection";
import { ScreenTimeChart } from "../surveys/ScreenTimeChart";
import { SurveyRow } from "../surveys/SurveyRow";
import { TaskRow } from "../tasks/TaskRow";

interface Props {
  student: Student;
  section: FamilySectionData;
}

export function FamilySection({ student, section }: Props) {
  const audience = { studentId: student.id, name: student.displayName };
  return (
    <>
      <SendButtons kinds={BATCH_KINDS} {...audience} />
      <SentSection kind="task" {...audience}>
        {section.latestTasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
      </SentSection>
      <SentSection kind="alert" {...audience}>
        {section.latestAlerts.map((alert) => (
          <SentAlertRow key={alert.id} alert={alert} />
        ))}
      </SentSection>
      <SentSection kind="survey" {...audience}>
        {section.latestSurveys.map((survey) => (
          <SurveyRow key={survey.id} survey={survey} />
        ))}
      </SentSection>
      <ScreenTimeChart points={section.screenTime} />
    </>
  );
}
