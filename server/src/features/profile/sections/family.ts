import { listLatestAlerts } from "../../alerts/alerts.queries";
import { listLatestSurveys, listScreenTimeHistory } from "../../surveys/surveys.queries";
import { listLatestTasks } from "../../tasks/tasks.queries";

export async function getFamilySection(studentId: string) {
  const [latestTasks, latestAlerts, latestSurveys, screenTime] = await Promise.all([
    listLatestTasks(studentId),
    listLatestAlerts(studentId),
    listLatestSurveys(studentId),
    listScreenTimeHistory(studentId),
  ]);
  return { latestTasks, latestAlerts, latestSurveys, screenTime };
}
