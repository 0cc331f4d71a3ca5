import { type Intervention, MAX_INTERVENTION_COUNT } from "@waymark/contract/plans";
import { useState } from "react";
import { useFieldArray, type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SentPayloadNote } from "../ai/SentPayloadNote";
import { Button } from "../ui/Button";
import { Footnote } from "../ui/Footnote";
import { Notice } from "../ui/Notice";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { WrapRow } from "../ui/WrapRow";
import { EditableIntervention } from "./EditableIntervention";
import type { PlanFormValues } from "./plan-form";
import { StrategySheet } from "./StrategySheet";
import { SuggestionCard } from "./SuggestionCard";
import { usePendingSuggestions } from "./usePendingSuggestions";

interface Props {
  form: UseFormReturn<PlanFormValues, unknown, PlanFormValues>;
  studentId: string;
}

/** The plan's interventions and the three ways to add one: by hand, the library and the AI. */
export function InterventionsField({ form, studentId }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "interventions" });
  const texts = useWatch({ control, name: "interventions" }).map(({ text }) => text);
  const suggestions = usePendingSuggestions(form, studentId);
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const canAdd = fields.length < MAX_INTERVENTION_COUNT;

  const addIntervention = (intervention: Intervention) =>
    append(intervention, { shouldFocus: false });

  function markAsEdited(index: number): void {
    if (fields[index]?.source !== "ai") return;
    form.setValue(`interventions.${index}.edited`, true, { shouldDirty: true });
  }

  function toggleStrategy(text: string): void {
    if (texts.includes(text)) remove(texts.indexOf(text));
    else addIntervention({ text, source: "manual" });
  }

  return (
    <>
      <SectionHeader
        title={t("plans.interventions")}
        action={
          canAdd && {
            label: t("plans.intervention.addOwn"),
            onPress: () => addIntervention({ text: "", source: "manual" }),
          }
        }
      />
      <RowGroup>
        {fields.map(({ id }, index) => (
          <EditableIntervention
            key={id}
            control={control}
            index={index}
            onTextChange={() => markAsEdited(index)}
            onRemove={() => remove(index)}
          />
        ))}
      </RowGroup>
      {!canAdd && (
        <Footnote
          icon="information-circle-outline"
          text={t("plans.intervention.limitReached", { limit: MAX_INTERVENTION_COUNT })}
        />
      )}
      {suggestions.fields.map(({ id }, index) => (
        <SuggestionCard
          key={id}
          control={control}
          index={index}
          canAccept={canAdd}
          onAccept={(intervention) => {
            addIntervention(intervention);
            suggestions.removeSuggestion(index);
          }}
          onDismiss={() => suggestions.removeSuggestion(index)}
        />
      ))}
      {suggestions.sentPayload && <SentPayloadNote payload={suggestions.sentPayload} />}
      {suggestions.write.error && (
        <Notice
          tone="danger"
          title={suggestions.write.error.message}
          text={t("plans.suggestions.failureText")}
        />
      )}
      <WrapRow>
        <Button
          isCompact
          variant="secondary"
          icon="library-outline"
          label={t("strategies.title")}
          onPress={() => setIsLibraryOpen(true)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="sparkles"
          label={t("plans.suggestions.ask")}
          write={suggestions.write}
          onPress={suggestions.requestSuggestions}
        />
      </WrapRow>
      {isLibraryOpen && (
        <StrategySheet
          studentId={studentId}
          selectedTexts={texts}
          canAdd={canAdd}
          onToggle={toggleStrategy}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
    </>
  );
}
