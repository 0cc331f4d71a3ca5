import { dateSchema } from "@waymark/contract/common";
import { newReviewSchema, type Plan, REVIEW_OUTCOMES } from "@waymark/contract/plans";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useMe } from "../../hooks/me.hooks";
import { useReviewPlan } from "../../hooks/plans.hooks";
import { useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { addDaysToDate } from "../../utils/dates";
import { ChipField } from "../form/ChipField";
import { ChoiceField } from "../form/ChoiceField";
import { DateField } from "../form/DateField";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { AppText } from "../ui/AppText";
import { Footnote } from "../ui/Footnote";
import { SectionHeader } from "../ui/SectionHeader";
import { DEFAULT_REVIEW_INTERVAL_DAYS } from "./plan-form";
import { describePlanStudent } from "./plan-text";
import { ProgressTiles } from "./ProgressTiles";

const reviewFormSchema = newReviewSchema.extend({
  // The input is any string, so that the form can start with no outcome selected.
  outcome: z.string().pipe(newReviewSchema.shape.outcome),
  endsPlan: z.boolean(),
  nextReviewDate: dateSchema,
});

export function PlanReviewForm({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { today } = useMe().school;
  const reviewId = useNewRecordId();
  const reviewPlan = useReviewPlan();
  const form = useSchemaForm(reviewFormSchema, {
    outcome: "",
    note: "",
    endsPlan: false,
    nextReviewDate: addDaysToDate(today, DEFAULT_REVIEW_INTERVAL_DAYS),
  });
  const { control } = form;
  const isEndingPlan = useWatch({ control, name: "endsPlan" });
  return (
    <FormScreen
      title={t("plans.review.title")}
      subtitle={describePlanStudent(plan)}
      form={form}
      write={reviewPlan}
      buildRequest={({ outcome, note, endsPlan, nextReviewDate }) => ({
        params: { id: plan.id },
        body: { id: reviewId, outcome, note, nextReviewDate: endsPlan ? null : nextReviewDate },
      })}
      submitLabel={t("plans.review.save")}
      successMessage={t("plans.review.saved")}
      draftKey={`plan-review:${plan.id}`}
    >
      <SectionHeader title={t("plans.goals")} />
      <AppText>{plan.goals}</AppText>
      <SectionHeader title={t("plans.progress.title")} />
      <ProgressTiles progress={plan.progress} />
      <ChipField
        control={control}
        name="outcome"
        label={t("plans.review.outcome")}
        options={REVIEW_OUTCOMES.map((value) => ({
          value,
          label: t(`plans.review.outcomes.${value}`),
        }))}
      />
      <TextField multiline control={control} name="note" label={t("plans.review.note")} />
      <ChoiceField
        control={control}
        name="endsPlan"
        label={t("plans.review.nextStep")}
        options={[
          { value: false, label: t("plans.review.continuePlan") },
          { value: true, label: t("plans.review.endPlan") },
        ]}
      />
      {!isEndingPlan && (
        <DateField
          control={control}
          name="nextReviewDate"
          label={t("plans.review.nextDate")}
          minDate={addDaysToDate(today, 1)}
        />
      )}
      <Footnote text={t("plans.visibility")} />
    </FormScreen>
  );
}
