import type { AttentionItem } from "@waymark/contract/attention";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { formatDate } from "../../utils/format";
import { DateSheet } from "../form/DateSheet";
import { useSetAside } from "./useSetAside";

export function SetAsideDateSheet({ item, onClose }: { item: AttentionItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { today } = useMe().school;
  const { setAsideUntil } = useSetAside(item);
  return (
    <DateSheet
      title={t("attention.returnDate")}
      value={undefined}
      minDate={formatDate(addDays(parseISO(today), 1), "iso")}
      onPick={(date) => void setAsideUntil(date)}
      onClose={onClose}
    />
  );
}
