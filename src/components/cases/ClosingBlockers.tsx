import { listClosingBlockers } from "@waymark/contract/case-closing";
import type { Case } from "@waymark/contract/cases";
import { useTranslation } from "react-i18next";

import { getLocale } from "../../i18n/i18n";
import { Notice } from "../ui/Notice";

export function ClosingBlockers({ studentCase }: { studentCase: Case }) {
  const { t } = useTranslation();
  const reasons = listClosingBlockers(studentCase).map((blocker) => blocker[getLocale()]);
  if (studentCase.status === "closed" || reasons.length === 0) return null;
  return <Notice tone="danger" title={t("cases.close.blocked")} text={reasons.join("\n")} />;
}
