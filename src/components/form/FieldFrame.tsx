import { type ReactNode, type Ref, use, useEffect, useImperativeHandle, useRef } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing, tones } from "../../theme";
import { announceText } from "../../utils/announce";
import { AppText } from "../ui/AppText";
import { Footnote } from "../ui/Footnote";
import { ScrollToFieldContext } from "./FormBody";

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
  /** The controller's `field.ref`, for a field without a text input. An invalid submit scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorMessage, ref, children }: Props) {
  const view = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({
    focus: () => view.current && scrollToField?.(view.current),
  }));
  useEffect(() => {
    if (errorMessage) announceText(`${label}: ${errorMessage}`);
  }, [label, errorMessage]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <View role="alert">
          <Footnote icon="alert-circle" color={tones.danger.color} text={errorMessage} />
        </View>
      ) : null}
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.tiny } });
