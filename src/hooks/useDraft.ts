import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues, Path, PathValue, UseFormReturn } from "react-hook-form";

import { i18n } from "../i18n/i18n";
import { loadDraft, removeDraft, saveDraft } from "../offline/drafts";
import { showToast } from "../store/toast.store";

interface Draft<Values> {
  values: Values;
  /** The version of the record that `values` were edited from. A new record has none. */
  version: number | undefined;
}

/** Keeps a form's unsaved values encrypted on the phone, and restores them when it opens again. */
export function useDraft<Values extends FieldValues>(
  { subscribe, setValue }: Pick<UseFormReturn<Values>, "subscribe" | "setValue">,
  draftKey: string | undefined,
  version: number | undefined,
) {
  const [restoredVersion, setRestoredVersion] = useState<number>();
  const getVersion = useEffectEvent(() => version);

  useEffect(() => {
    if (!draftKey) return;
    let isMounted = true;
    let hasBeenEdited = false;
    let draftVersion: number | undefined;
    let draftJson: string | undefined;

    const restoreDraft = (draft: Draft<Values> | undefined) => {
      if (!draft || !isMounted || hasBeenEdited) return;
      draftVersion = draft.version;
      setRestoredVersion(draft.version);
      for (const [name, value] of Object.entries(draft.values)) {
        setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
        });
      }
      showToast(i18n.t("form.draftRestored"));
    };

    const updateDraft = (values: Values) => {
      hasBeenEdited = true;
      // A blur also reports the values. On a phone it follows the save, which discards the draft.
      if (JSON.stringify(values) === draftJson) return;
      draftJson = JSON.stringify(values);
      draftVersion ??= getVersion();
      void saveDraft(draftKey, { values, version: draftVersion });
    };

    const clearDraft = () => {
      draftJson = undefined;
      draftVersion = undefined;
      setRestoredVersion(undefined);
      void removeDraft(draftKey);
    };

    void loadDraft<Draft<Values>>(draftKey).then(restoreDraft);
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        if (isDirty) updateDraft(values);
        else if (hasBeenEdited) clearDraft();
      },
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [draftKey, setValue, subscribe]);

  return {
    /** The record has changed since the restored draft was written. */
    isDraftOutdated: restoredVersion !== undefined && restoredVersion !== version,
    discardDraft: () => {
      if (draftKey) void removeDraft(draftKey);
    },
  };
}
