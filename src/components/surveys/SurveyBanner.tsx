import type { Survey } from "@waymark/contract/surveys";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/format";
import { ActionBanner } from "../ui/ActionBanner";

export function SurveyBanner({ survey }: { survey: Pick<Survey, "id" | "openTo"> }) {
  const { t } = useTranslation();
  return (
    <ActionBanner
      icon="phone-portrait-outline"
      title={t("surveys.survey")}
      text={t("surveys.bannerText", { day: formatDate(survey.openTo, "short") })}
      onPress={() => router.push(`/surveys/${survey.id}`)}
    />
  );
}
