import type { AttentionItem } from "@waymark/contract/attention";
import { useTranslation } from "react-i18next";

import { useSaveSetAside } from "../../hooks/attention.hooks";

export function useSetAside({ studentId, displayName }: AttentionItem) {
  const { t } = useTranslation();
  const write = useSaveSetAside();
  const setAsideUntil = (until: string | null) =>
    write.sendRequest(
      { params: { id: studentId }, body: { until } },
      { successMessage: t("attention.setAsideSaved", { name: displayName }) },
    );
  return { write, setAsideUntil };
}
