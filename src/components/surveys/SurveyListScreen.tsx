import { useTranslation } from "react-i18next";

import { useReceivedSurveys } from "../../hooks/surveys.hooks";
import { ListScreen } from "../ui/ListScreen";
import { SurveyRow } from "./SurveyRow";

export function SurveyListScreen() {
  const { t } = useTranslation();
  const read = useReceivedSurveys();
  return (
    <ListScreen
      isHome
      title={t("surveys.title")}
      subtitle={t("family.fromGuidance")}
      read={read}
      items={read.data?.items}
      getKey={(survey) => survey.id}
      renderRow={(survey) => <SurveyRow survey={survey} />}
      emptyState={{
        icon: "phone-portrait-outline",
        title: t("surveys.emptyTitle"),
        text: t("surveys.emptyText"),
      }}
    />
  );
}
