import { isStaffRole } from "@waymark/contract/common";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { Footnote } from "../ui/Footnote";

/**
 * Who can see a student's results, risk and imported reports. Render it directly under them:
 * below a list of reports, an alert or a request, it would overstate who sees those.
 */
export function ResultsVisibility() {
  const { t } = useTranslation();
  const { role } = useMe();
  return <Footnote text={t(`results.visibility.${isStaffRole(role) ? "staff" : role}`)} />;
}
