import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import type { CareerFilter } from "./career-filter";
import { StudyFilterSheet } from "./StudyFilterSheet";

interface Props {
  filter: CareerFilter;
  savedCount: number;
  onChange: (filter: CareerFilter) => void;
}

export function CareerFilterChips({ filter, savedCount, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const levelCount = filter.studyLevels.length;
  return (
    <>
      <ChipGroup<CareerFilter["view"]>
        label={t("careers.show")}
        options={[
          { value: "matches", label: t("careers.forMe") },
          { value: "saved", label: t("careers.savedFilter", { total: savedCount }) },
        ]}
        value={filter.view}
        onChange={(view) => onChange({ ...filter, view })}
      >
        <Chip
          role="checkbox"
          label={
            levelCount > 0
              ? t("careers.studyFilter", { total: levelCount })
              : t("careers.studyNeeded")
          }
          isSelected={levelCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <StudyFilterSheet
          selectedLevels={filter.studyLevels}
          onChange={(studyLevels) => onChange({ ...filter, studyLevels })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
