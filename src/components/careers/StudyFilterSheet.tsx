import { STUDY_LEVELS, type StudyLevel } from "@waymark/contract/careers";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { OptionRow } from "../ui/OptionRow";
import { RowGroup } from "../ui/RowGroup";
import { ScrollBody } from "../ui/ScrollBody";
import { Sheet } from "../ui/Sheet";

interface Props {
  selectedLevels: StudyLevel[];
  onChange: (levels: StudyLevel[]) => void;
  onClose: () => void;
}

export function StudyFilterSheet({ selectedLevels, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const toggleLevel = (level: StudyLevel) =>
    onChange(
      selectedLevels.includes(level)
        ? selectedLevels.filter((selectedLevel) => selectedLevel !== level)
        : [...selectedLevels, level],
    );
  return (
    <Sheet title={t("careers.studyNeeded")} onClose={onClose}>
      <ScrollBody>
        <RowGroup>
          <OptionRow
            role="checkbox"
            title={t("careers.anyStudyLevel")}
            isChecked={selectedLevels.length === 0}
            onPress={() => onChange([])}
          />
          {STUDY_LEVELS.map((level) => (
            <OptionRow
              key={level}
              role="checkbox"
              title={t(`careers.studyLevels.${level}.name`)}
              subtitle={t(`careers.studyLevels.${level}.meaning`)}
              isChecked={selectedLevels.includes(level)}
              onPress={() => toggleLevel(level)}
            />
          ))}
        </RowGroup>
        <Button label={t("careers.showOccupations")} onPress={onClose} />
      </ScrollBody>
    </Sheet>
  );
}
