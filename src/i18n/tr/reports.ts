import type { reports as english } from "../en/reports";

export const reports: typeof english = {
  title: "Raporlar",
  report: "Rapor",
  latest: "Son raporlar",
  emptyTitle: "Rapor yok.",
  emptyText: "Okul gönderdiğinde raporlar burada görünür.",
};
