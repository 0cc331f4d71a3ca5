import { useEffect } from "react";
import type { FieldValues, Path, PathValue, UseFormReturn } from "react-hook-form";

import { i18n } from "../i18n/i18n";
import { loadDraft, removeDraft, saveDraft } from "../offline/drafts";
import { showToast } from "../store/toast.store";

/** Keeps a form's unsaved values encrypted on the phone. Returns the function that discards them. */
export function useDraft<Values extends FieldValues>(
  { subscribe, setValue }: Pick<UseFormReturn<Values>, "subscribe" | "setValue">,
  draftKey: string | undefined,
): () => void {
  useEffect(() => {
    if (!draftKey) return;
    let isMounted = true;
    let hasBeenEdited = false;

    void loadDraft<Values>(draftKey).then((draft) => {
      if (!draft || !isMounted || hasBeenEdited) return;
      for (const [name, value] of Object.entries(draft)) {
        setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
        });
      }
      showToast(i18n.t("form.draftRestored"));
    });

    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        hasBeenEdited ||= isDirty === true;
        if (hasBeenEdited) void (isDirty ? saveDraft(draftKey, values) : removeDraft(draftKey));
      },
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [draftKey, setValue, subscribe]);

  return () => {
    if (draftKey) void removeDraft(draftKey);
  };
}
