import type { OccupationSummary } from "@waymark/contract/careers";
import { useTranslation } from "react-i18next";

import { useSavedToggle } from "../../hooks/careers.hooks";
import { tones } from "../../theme";
import { IconButton } from "../ui/IconButton";

export function BookmarkButton({ occupation }: { occupation: OccupationSummary }) {
  const { t } = useTranslation();
  const { write, isSaved, toggleSaved } = useSavedToggle(occupation);
  const { title } = occupation;
  return (
    <IconButton
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      color={isSaved ? tones.warning.color : undefined}
      label={t(isSaved ? "careers.removeOccupation" : "careers.saveOccupation", { title })}
      write={write}
      onPress={toggleSaved}
    />
  );
}
