import type { OccupationSummary } from "@waymark/contract/careers";
import type { CareersSectionData } from "@waymark/contract/profile-sections/careers";
import type { Student } from "@waymark/contract/students";
import { useTranslation } from "react-i18next";

import { getNoCatalogueState, getRankingTitle } from "../careers/career-text";
import { CareerFootnotes } from "../careers/CareerFootnotes";
import { OccupationRow } from "../careers/OccupationRow";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";

interface Props {
  student: Student;
  section: CareersSectionData;
}

export function CareersSection({ student, section }: Props) {
  const { t } = useTranslation();
  const { basis, source, topMatches, savedMatches } = section;
  if (!source) return <EmptyState {...getNoCatalogueState()} />;

  const renderRow = (occupation: OccupationSummary) => (
    <OccupationRow
      key={occupation.occupationCode}
      occupation={occupation}
      studentParams={{ studentId: student.id, name: student.displayName }}
    />
  );
  return (
    <>
      <SectionHeader title={getRankingTitle(basis)} />
      <AppText variant="caption">{t(`careers.staffBasis.${basis ?? "none"}`)}</AppText>
      <RowGroup>{topMatches.map(renderRow)}</RowGroup>
      <SectionHeader title={t("careers.saved")} />
      <RowGroup emptyText={t("careers.noSavedTitle")}>{savedMatches.map(renderRow)}</RowGroup>
      <CareerFootnotes source={source} />
    </>
  );
}
