import { useLocalSearchParams } from "expo-router";

import { useSurveys } from "../../hooks/surveys.hooks";
import { SentListScreen } from "../sent/SentListScreen";
import { SurveyRow } from "./SurveyRow";

export function SentSurveyListScreen() {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <SentListScreen
      kind="survey"
      read={useSurveys(studentId)}
      renderRow={(survey) => <SurveyRow survey={survey} />}
    />
  );
}
