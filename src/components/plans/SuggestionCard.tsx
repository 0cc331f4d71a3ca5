import { type Intervention, MAX_INTERVENTION_LENGTH } from "@waymark/contract/plans";
import { useState } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, tones } from "../../theme";
import { TextField } from "../form/TextField";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { WrapRow } from "../ui/WrapRow";
import { isReworded, type PlanFormValues } from "./plan-form";

interface Props {
  control: Control<PlanFormValues, unknown, PlanFormValues>;
  index: number;
  canAccept: boolean;
  onAccept: (intervention: Intervention) => void;
  onDismiss: () => void;
}

export function SuggestionCard({ control, index, canAccept, onAccept, onDismiss }: Props) {
  const { t } = useTranslation();
  const suggestion = useWatch({ control, name: `pendingSuggestions.${index}` });
  const [isEditing, setIsEditing] = useState(isReworded(suggestion));
  const text = suggestion.text.trim();
  return (
    <Card role="group" aria-label={suggestion.originalText} style={styles.card}>
      <View style={styles.badge}>
        <Pill tone="ai" icon="sparkles" text={t("ai.suggestion")} />
      </View>
      {isEditing ? (
        <TextField
          autoFocus
          multiline
          control={control}
          name={`pendingSuggestions.${index}.text`}
          label={t("plans.suggestions.text")}
          maxLength={MAX_INTERVENTION_LENGTH}
        />
      ) : (
        <AppText variant="strong">{text}</AppText>
      )}
      <WrapRow>
        <Button
          isCompact
          variant="secondary"
          label={t("plans.suggestions.dismiss")}
          onPress={onDismiss}
        />
        {!isEditing && (
          <Button
            isCompact
            variant="secondary"
            label={t("common.edit")}
            onPress={() => setIsEditing(true)}
          />
        )}
        <Button
          isCompact
          label={t("plans.suggestions.accept")}
          disabled={!canAccept || text === ""}
          onPress={() => onAccept({ text, source: "ai", edited: isReworded(suggestion) })}
        />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, borderStyle: "dashed", borderColor: tones.ai.color },
  badge: { alignItems: "flex-start" },
});
