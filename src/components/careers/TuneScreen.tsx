import { useTranslation } from "react-i18next";

import { useCareers } from "../../hooks/careers.hooks";
import { useMe } from "../../hooks/me.hooks";
import { ReadScreen } from "../ui/ReadScreen";
import { TuneForm } from "./TuneForm";

export function TuneScreen() {
  const { t } = useTranslation();
  // This is the Careers tab's own read, so a save refreshes the list before the student returns.
  const read = useCareers(useMe().id);
  if (!read.data) return <ReadScreen title={t("careers.tune.title")} read={read} />;
  return <TuneForm storedRatings={read.data.ratings} />;
}
