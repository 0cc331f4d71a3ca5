import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing, tones } from "../../theme";
import { AppText } from "../ui/AppText";
import { Footnote } from "../ui/Footnote";

/** The props that bind any field to its form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorMessage, children }: Props) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <View role="alert" aria-live="polite">
          <Footnote icon="alert-circle" color={tones.danger.color} text={errorMessage} />
        </View>
      ) : null}
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.tiny } });
