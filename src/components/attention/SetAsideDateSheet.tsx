import type { AttentionItem } from "@waymark/contract/attention";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { addDaysToDate } from "../../utils/dates";
import { DateSheet } from "../form/DateSheet";
import { useSetAside } from "./useSetAside";

export function SetAsideDateSheet({ item, onClose }: { item: AttentionItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { today } = useMe().school;
  const { setAsideUntil } = useSetAside(item);
  return (
    <DateSheet
      title={t("attention.returnDate", { name: item.displayName })}
      value={undefined}
      minDate={addDaysToDate(today, 1)}
      onPick={(date) => void setAsideUntil(date)}
      onClose={onClose}
    />
  );
}
