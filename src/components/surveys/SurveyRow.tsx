import { getSurveyState, type Survey } from "@waymark/contract/surveys";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { capitaliseText, joinDetails } from "../../utils/format";
import { getFirstName } from "../../utils/names";
import { IconTile } from "../ui/IconTile";
import { Row } from "../ui/Row";
import { describeSurveyState } from "./survey-text";

/** Opens the form for a parent, and the answers for a counsellor. */
export function SurveyRow({ survey }: { survey: Survey }) {
  const { t } = useTranslation();
  const { role, school } = useMe();
  const isParent = role === "parent";
  const isOpen = getSurveyState(survey, school.today) === "open";
  const pendingText = t(isParent ? "surveys.toAnswer" : "family.batches.waiting");
  return (
    <Row
      title={t("surveys.screenTime")}
      subtitle={joinDetails(
        isParent && getFirstName(survey.studentName),
        capitaliseText(describeSurveyState(survey, school.today)),
      )}
      leading={<IconTile icon="phone-portrait-outline" tone={isOpen ? "primary" : "neutral"} />}
      pill={
        survey.answers.length > 0
          ? { text: t("surveys.answered"), tone: "success" }
          : isOpen && { text: pendingText, tone: "warning" }
      }
      onPress={() => router.push(isParent ? `/surveys/${survey.id}` : `/sent/surveys/${survey.id}`)}
    />
  );
}
