import type { AttentionFilter, AttentionFilterOptions } from "@waymark/contract/attention";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../ui/ChipGroup";
import { IconButton } from "../ui/IconButton";
import { InputButton } from "../ui/InputButton";
import { ScrollBody } from "../ui/ScrollBody";
import { SectionHeader } from "../ui/SectionHeader";
import { Sheet } from "../ui/Sheet";

/** The label is kept with the filter, so that it still shows while the filtered list loads. */
export interface FilterChoice {
  label: string;
  filter: AttentionFilter;
}

interface Props {
  options: AttentionFilterOptions | undefined;
  choice: FilterChoice | null;
  onChange: (choice: FilterChoice | null) => void;
}

export function AttentionFilterButton({ options, choice, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { gradeLevels = [], classes = [] } = options ?? {};

  const renderChoices = (title: string, key: keyof AttentionFilter, choices: FilterChoice[]) => (
    <>
      <SectionHeader title={title} />
      <ChipGroup
        label={title}
        options={choices.map((value) => ({ value, label: value.label }))}
        value={choices.find(({ filter }) => filter[key] === choice?.filter[key]) ?? null}
        onChange={(value) => {
          setIsOpen(false);
          onChange(value);
        }}
      />
    </>
  );

  return (
    <>
      <InputButton
        isCompact
        icon="filter-outline"
        label={t("attention.filter")}
        value={choice?.label}
        onPress={() => setIsOpen(true)}
        trailingControl={
          choice && (
            <IconButton
              icon="close-circle"
              label={t("attention.clearFilter")}
              onPress={() => onChange(null)}
            />
          )
        }
      />
      {isOpen && (
        <Sheet title={t("attention.filter")} onClose={() => setIsOpen(false)}>
          <ScrollBody>
            {renderChoices(
              t("overview.byGrade"),
              "gradeLevel",
              gradeLevels.map((level) => ({
                label: t("profile.grade", { level }),
                filter: { gradeLevel: level },
              })),
            )}
            {renderChoices(
              t("overview.byClass"),
              "classId",
              classes.map(({ id, name }) => ({ label: name, filter: { classId: id } })),
            )}
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}
