import type { OccupationSummary } from "@waymark/contract/careers";
import { useTranslation } from "react-i18next";

import { useSavedToggle } from "../../hooks/careers.hooks";
import { Button } from "../ui/Button";

export function SaveButton({ occupation }: { occupation: OccupationSummary }) {
  const { t } = useTranslation();
  const { write, isSaved, toggleSaved } = useSavedToggle(occupation);
  return (
    <Button
      variant={isSaved ? "secondary" : "primary"}
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      label={t(isSaved ? "careers.remove" : "careers.save")}
      write={write}
      onPress={toggleSaved}
    />
  );
}
