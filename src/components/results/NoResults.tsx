import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui/EmptyState";
import type { IconName } from "../ui/Icon";

export function NoResults({ icon = "stats-chart-outline" }: { icon?: IconName }) {
  const { t } = useTranslation();
  return <EmptyState icon={icon} title={t("results.emptyTitle")} text={t("results.emptyText")} />;
}
