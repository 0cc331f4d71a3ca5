import type { Plan } from "@waymark/contract/plans";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMe } from "../../hooks/me.hooks";
import { spacing } from "../../theme";
import { formatDate, joinDetails } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Footnote } from "../ui/Footnote";
import { Pill } from "../ui/Pill";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { InterventionRow } from "./InterventionRow";
import { buildPlanPill, describePlanAuthor } from "./plan-text";
import { ProgressTiles } from "./ProgressTiles";
import { ReviewEntry } from "./ReviewEntry";

export function PlanDetails({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <>
      <SectionHeader title={t("plans.goals")} />
      <Card style={styles.goals}>
        <Pill {...buildPlanPill(plan)} />
        <AppText selectable>{plan.goals}</AppText>
        <AppText variant="caption">
          {joinDetails(
            describePlanAuthor(plan, me.id),
            t("plans.startedOn", { date: formatDate(plan.startedOn) }),
          )}
        </AppText>
      </Card>

      <SectionHeader title={t("plans.interventions")} />
      <RowGroup emptyText={t("plans.noInterventions")}>
        {plan.interventions.map((intervention, index) => (
          <InterventionRow
            key={index}
            intervention={intervention}
            isAuthor={plan.authorId === me.id}
          />
        ))}
      </RowGroup>

      <SectionHeader
        title={t("plans.progress.title")}
        action={{
          label: t("attention.seeProfile"),
          onPress: () => router.push(`/students/${plan.studentId}`),
        }}
      />
      <ProgressTiles progress={plan.progress} />

      {plan.reviews.length > 0 && <SectionHeader title={t("plans.review.history")} />}
      <RowGroup>
        {plan.reviews.map((review) => (
          <ReviewEntry key={review.id} review={review} />
        ))}
      </RowGroup>
      <Footnote text={t("plans.visibility")} />
    </>
  );
}

const styles = StyleSheet.create({ goals: { alignItems: "flex-start", gap: spacing.small } });
