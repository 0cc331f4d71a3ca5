import type { Layout } from "@waymark/contract/seating-layout";
import { useTranslation } from "react-i18next";

import { useShareSeatingChart } from "../../hooks/seating.hooks";
import type { HeaderProps } from "../ui/Header";

/** The header button that shares the layout on screen, saved or not, as a PDF. */
export function useChartAction(
  classId: string,
  { rows, cols, seats }: Layout,
): HeaderProps["action"] {
  const { t } = useTranslation();
  const write = useShareSeatingChart();
  return {
    icon: "print-outline",
    label: t("seating.shareChart"),
    write,
    onPress: () => write.sendRequest({ body: { classId, rows, cols, seats } }),
  };
}
