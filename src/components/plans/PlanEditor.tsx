import type { Plan } from "@waymark/contract/plans";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMe } from "../../hooks/me.hooks";
import { useSavePlan } from "../../hooks/plans.hooks";
import { useBaseVersion, useNewRecordId, useSchemaForm } from "../../hooks/useSchemaForm";
import { addDaysToDate } from "../../utils/dates";
import { DateField } from "../form/DateField";
import { FormScreen } from "../form/FormScreen";
import { TextField } from "../form/TextField";
import { Footnote } from "../ui/Footnote";
import { InterventionsField } from "./InterventionsField";
import { DEFAULT_REVIEW_INTERVAL_DAYS, isReworded, planFormSchema } from "./plan-form";

interface Props {
  studentId: string;
  subtitle: string;
  /** Omitted for a new plan. */
  plan?: Plan;
}

export function PlanEditor({ studentId, subtitle, plan }: Props) {
  const { t } = useTranslation();
  const { today } = useMe().school;
  const form = useSchemaForm(planFormSchema, {
    goals: plan?.goals ?? "",
    interventions: plan?.interventions ?? [],
    reviewDate: plan?.reviewDate ?? addDaysToDate(today, DEFAULT_REVIEW_INTERVAL_DAYS),
    pendingSuggestions: [],
  });
  const { control } = form;
  const savePlan = useSavePlan();
  const newPlanId = useNewRecordId();
  const version = useBaseVersion(plan?.version, form.formState.isDirty, savePlan);
  const hasUnacceptedEdit = useWatch({ control, name: "pendingSuggestions" }).some(isReworded);
  const unacceptedEditWarning = {
    title: t("plans.suggestions.unacceptedTitle"),
    message: t("plans.suggestions.unacceptedText"),
    confirmLabel: t("plans.savePlan"),
    cancelLabel: t("form.keepEditing"),
  };

  return (
    <FormScreen
      title={t("plans.plan")}
      subtitle={subtitle}
      form={form}
      write={savePlan}
      buildRequest={({ goals, interventions, reviewDate }) => ({
        id: plan?.id ?? newPlanId,
        version,
        studentId,
        goals,
        interventions,
        reviewDate,
      })}
      confirmation={hasUnacceptedEdit ? unacceptedEditWarning : undefined}
      submitLabel={t("plans.savePlan")}
      successMessage={t("plans.saved")}
      version={version}
      draftKey={plan ? `plan:${plan.id}` : `new-plan:${studentId}`}
    >
      <TextField
        multiline
        control={control}
        name="goals"
        label={t("plans.goals")}
        placeholder={t("plans.goalsPlaceholder")}
        style={styles.goals}
      />
      <InterventionsField form={form} studentId={studentId} />
      {plan?.status !== "ended" && (
        <DateField
          control={control}
          name="reviewDate"
          label={t("plans.reviewDate")}
          minDate={today}
        />
      )}
      <Footnote text={t("plans.visibility")} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ goals: { minHeight: 72 } });
