import { MAX_INTERVENTION_LENGTH } from "@waymark/contract/plans";
import { useState } from "react";
import { type Control, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { TextField } from "../form/TextField";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { WrapRow } from "../ui/WrapRow";
import { InterventionRow } from "./InterventionRow";
import type { PlanFormValues } from "./plan-form";

interface Props {
  control: Control<PlanFormValues, unknown, PlanFormValues>;
  index: number;
  onTextChange: () => void;
  onRemove: () => void;
}

/** Edits in place, so that every keystroke reaches the form and its draft. */
export function EditableIntervention({ control, index, onTextChange, onRemove }: Props) {
  const { t } = useTranslation();
  const intervention = useWatch({ control, name: `interventions.${index}` });
  const isInvalid = Boolean(useFormState({ control }).errors.interventions?.[index]);
  const isBlank = intervention.text.trim() === "";
  const [isEditing, setIsEditing] = useState(isBlank);
  if (isInvalid && !isEditing) setIsEditing(true);

  if (!isEditing) {
    return (
      <InterventionRow
        isAuthor
        intervention={intervention}
        trailingControl={
          <IconButton
            icon="create-outline"
            label={t("plans.intervention.editLabel", { text: intervention.text })}
            onPress={() => setIsEditing(true)}
          />
        }
      />
    );
  }
  return (
    <View style={styles.editor}>
      <TextField
        autoFocus
        multiline
        control={control}
        name={`interventions.${index}.text`}
        label={t("plans.intervention.text")}
        maxLength={MAX_INTERVENTION_LENGTH}
        onChange={onTextChange}
      />
      <WrapRow>
        <Button
          isCompact
          variant="secondaryDanger"
          label={t("plans.intervention.remove")}
          onPress={onRemove}
        />
        <Button
          isCompact
          label={t("plans.intervention.done")}
          disabled={isBlank}
          onPress={() => setIsEditing(false)}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.small, paddingVertical: spacing.medium },
});
