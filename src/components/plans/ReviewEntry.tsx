import type { PlanReview } from "@waymark/contract/plans";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { formatDate } from "../../utils/format";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { OUTCOME_TONES } from "./plan-text";

export function ReviewEntry({ review }: { review: PlanReview }) {
  const { t } = useTranslation();
  const { reviewedOn, outcome, note, nextReviewDate } = review;
  return (
    <>
      <Row
        title={formatDate(reviewedOn)}
        subtitle={
          nextReviewDate
            ? t("plans.review.nextOn", { date: formatDate(nextReviewDate, "short") })
            : t("plans.review.planEnded")
        }
        pill={{ text: t(`plans.review.outcomes.${outcome}`), tone: OUTCOME_TONES[outcome] }}
      />
      {note !== "" && (
        <AppText selectable style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: spacing.medium } });
