import type { ActionItem } from "./action-items";
import type { CaseStatus } from "./cases";
import type { LocalisedText } from "./locale";
import type { CaseReport } from "./reports";

interface ClosingState {
  status: CaseStatus;
  actionItems: Pick<ActionItem, "done">[];
  reports: Pick<CaseReport, "status" | "countsForClosing">[];
}

const NOT_MONITORING: LocalisedText = {
  en: "The case must be in monitoring first.",
  tr: "Vaka önce izlemeye alınmalı.",
};

function describeUnfinishedItems(count: number): LocalisedText {
  return {
    en: count === 1 ? "1 action item is unfinished." : `${count} action items are unfinished.`,
    tr: `${count} eylem maddesi tamamlanmadı.`,
  };
}

function describeMissingReport(reports: ClosingState["reports"]): LocalisedText {
  if (reports.length === 0) {
    return { en: "There is no final report.", tr: "Kesinleşmiş bir rapor yok." };
  }
  if (reports.some((report) => report.status === "draft")) {
    return { en: "The report is still a draft.", tr: "Rapor hâlâ taslak." };
  }
  return {
    en: "A reopened case needs a new final report.",
    tr: "Yeniden açılan vaka için yeni bir rapor kesinleştirilmeli.",
  };
}

/** Every reason why the case cannot be closed. Empty when it can. */
export function listClosingBlockers({
  status,
  actionItems,
  reports,
}: ClosingState): LocalisedText[] {
  const blockers: LocalisedText[] = [];
  const unfinishedCount = actionItems.filter((item) => !item.done).length;
  if (status !== "monitoring") blockers.push(NOT_MONITORING);
  if (unfinishedCount > 0) blockers.push(describeUnfinishedItems(unfinishedCount));
  if (!reports.some((report) => report.countsForClosing)) {
    blockers.push(describeMissingReport(reports));
  }
  return blockers;
}
