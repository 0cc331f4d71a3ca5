import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="trail-sign-outline"
        title={t("navigation.notFoundTitle")}
        text={t("navigation.notFoundText")}
      />
    </Screen>
  );
}
