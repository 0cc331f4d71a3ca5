import type { AnonymousStudent } from "@waymark/contract/ai";
import { useState } from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSuggestInterventions } from "../../hooks/plans.hooks";
import { showToast } from "../../store/toast.store";
import { announceText } from "../../utils/announce";
import type { PlanFormValues } from "./plan-form";

/** The AI suggestions that the author has neither accepted nor dismissed. */
export function usePendingSuggestions(
  { control, getValues }: UseFormReturn<PlanFormValues, unknown, PlanFormValues>,
  studentId: string,
) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "pendingSuggestions" });
  const [sentPayload, setSentPayload] = useState<AnonymousStudent>();
  const write = useSuggestInterventions();

  function appendNewSuggestions(texts: string[]): void {
    // Read on arrival, because the author can go on editing while the request is pending.
    const { interventions, pendingSuggestions } = getValues();
    const existingTexts = new Set([
      ...interventions.map(({ text }) => text),
      ...pendingSuggestions.map(({ originalText }) => originalText),
    ]);
    const newTexts = texts.filter((text) => !existingTexts.has(text));
    if (newTexts.length === 0) return showToast(t("plans.suggestions.nothingNew"));
    append(
      newTexts.map((text) => ({ text, originalText: text })),
      { shouldFocus: false },
    );
    announceText(t("plans.suggestions.received"));
  }

  const requestSuggestions = () =>
    write.sendRequest(
      { body: { studentId } },
      {
        onSuccess: (reply) => {
          setSentPayload(reply.sentPayload);
          appendNewSuggestions(reply.suggestions.map(({ text }) => text));
        },
        // The editor renders `write.error` inline, so a toast would repeat it.
        onError: () => undefined,
      },
    );

  return { fields, sentPayload, write, requestSuggestions, removeSuggestion: remove };
}
