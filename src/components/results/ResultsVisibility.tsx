import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { Footnote } from "../ui/Footnote";

/** Who can see a student's results, risk and imported reports. */
export function ResultsVisibility() {
  const { t } = useTranslation();
  return (
    <Footnote
      text={t(useMe().role === "student" ? "results.ownVisibility" : "results.visibility")}
    />
  );
}
