import { useTranslation } from "react-i18next";

import { usePlan } from "../../hooks/plans.hooks";
import { useRouteId } from "../../hooks/useRouteId";
import { ReadScreen } from "../ui/ReadScreen";
import { PlanReviewForm } from "./PlanReviewForm";

export function PlanReviewScreen() {
  const { t } = useTranslation();
  const read = usePlan(useRouteId());
  if (!read.data) return <ReadScreen title={t("plans.review.title")} read={read} />;
  return <PlanReviewForm plan={read.data} />;
}
