import { useNavigationContainerRef } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { useDraft } from "../../hooks/useDraft";
import type { Write } from "../../hooks/useWrite";
import { askConfirmation, type Confirmation } from "../../store/confirmation.store";
import { spacing } from "../../theme";
import { goBack } from "../../utils/navigation";
import { Button } from "../ui/Button";
import type { HeaderProps } from "../ui/Header";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { FormBody } from "./FormBody";

interface Props<Values extends FieldValues, Output, Input, Result> extends HeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  write: Write<Input, Result>;
  buildRequest: (values: Output) => NoInfer<Input>;
  submitLabel: string;
  successMessage: string;
  confirmation?: Confirmation;
  /** Identifies the record being written. With it, unsaved values survive a restart. */
  draftKey?: string;
  /** From `useBaseVersion`. A restored draft of an older version then asks before it is saved. */
  version?: number;
  /** Navigates away. The default goes back. */
  onSaved?: (result: Result) => void;
  children: ReactNode;
}

/**
 * A form on its own screen, with a pinned footer. Leaving with unsaved changes asks first, so
 * call `form.reset()` before leaving for another reason, such as a delete.
 */
export function FormScreen<Values extends FieldValues, Output, Input, Result>(
  props: Props<Values, Output, Input, Result>,
) {
  const {
    form,
    write,
    buildRequest,
    submitLabel,
    successMessage,
    confirmation,
    draftKey,
    version,
    onSaved = goBack,
    children,
    ...header
  } = props;
  const { t } = useTranslation();
  // The screen's own navigator would drop an action that is aimed at one of its parents.
  const navigation = useNavigationContainerRef();
  const { isDirty } = useFormState({ control: form.control });
  const { isDraftOutdated, discardDraft } = useDraft(form, draftKey, version);
  const [footerHeight, setFooterHeight] = useState(0);

  // `isDirty` changes only on the next render, after a save or a reset has already navigated.
  const hasUnsavedChanges = useRef(false);
  useEffect(
    () =>
      form.subscribe({
        formState: { isDirty: true },
        callback: (state) => (hasUnsavedChanges.current = state.isDirty === true),
      }),
    [form],
  );

  async function confirmLeaving(): Promise<boolean> {
    if (!hasUnsavedChanges.current) return true;
    Keyboard.dismiss();
    const isConfirmed = await askConfirmation({
      title: t("form.discardTitle"),
      message: t("form.discardText"),
      confirmLabel: t("form.discard"),
      cancelLabel: t("form.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
    return isConfirmed;
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function handleSaved(result: Result): void {
    hasUnsavedChanges.current = false;
    discardDraft();
    onSaved(result);
  }

  const outdatedDraftWarning: Confirmation = {
    title: t("form.outdatedDraftTitle"),
    message: t("form.outdatedDraftText"),
    confirmLabel: t("form.replace"),
    isDestructive: true,
  };

  function saveValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    return write.sendRequest(buildRequest(values), {
      confirmation: confirmation ?? (isDraftOutdated ? outdatedDraftWarning : undefined),
      successMessage,
      onSuccess: handleSaved,
    });
  }

  const submitForm = () => form.handleSubmit(saveValues)();

  return (
    <Screen
      {...header}
      hasKeyboardAwareBody
      onFooterHeightChange={setFooterHeight}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={goBack}
            style={styles.cancel}
          />
          <Button label={submitLabel} write={write} onPress={submitForm} style={styles.submit} />
        </View>
      }
    >
      <FormBody footerHeight={footerHeight}>
        {isDraftOutdated && (
          <Notice
            tone="warning"
            title={outdatedDraftWarning.title}
            text={outdatedDraftWarning.message}
          />
        )}
        {children}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.small },
  cancel: { flexGrow: 1 },
  submit: { flexGrow: 3, maxWidth: "100%" },
});
