import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCareer } from "../../hooks/careers.hooks";
import { useMe } from "../../hooks/me.hooks";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Notice } from "../ui/Notice";
import { ReadScreen } from "../ui/ReadScreen";
import { Row } from "../ui/Row";
import { RowGroup } from "../ui/RowGroup";
import { SectionHeader } from "../ui/SectionHeader";
import { CareerFootnotes } from "./CareerFootnotes";
import { MatchExplanation } from "./MatchExplanation";
import { OccupationRow, type StudentParams } from "./OccupationRow";
import { SaveButton } from "./SaveButton";
import { TypicalTasks } from "./TypicalTasks";

export function OccupationScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { id, ...studentParams } = useLocalSearchParams<StudentParams & { id: string }>();
  const read = useCareer(studentParams.studentId ?? me.id, id);
  return (
    <ReadScreen
      title={t("careers.detail.title")}
      subtitle={studentParams.name}
      read={read}
      footer={me.role === "student" && read.data && <SaveButton occupation={read.data} />}
    >
      {(career) => (
        <>
          <Card>
            <AppText role="heading" variant="figure">
              {career.title}
            </AppText>
            <AppText>{career.description}</AppText>
          </Card>
          {career.isRetired ? (
            <Notice
              tone="warning"
              title={t("careers.detail.retiredTitle")}
              text={t("careers.detail.retiredText")}
            />
          ) : (
            <MatchExplanation career={career} />
          )}
          {career.tasks.length > 0 && <TypicalTasks tasks={career.tasks} />}
          {career.studyLevel && (
            <>
              <SectionHeader title={t("careers.studyNeeded")} />
              <RowGroup>
                <Row
                  title={t(`careers.studyLevels.${career.studyLevel}.name`)}
                  subtitle={t(`careers.studyLevels.${career.studyLevel}.meaning`)}
                  leading={<IconTile icon="school" />}
                />
              </RowGroup>
            </>
          )}
          {career.related.length > 0 && <SectionHeader title={t("careers.detail.related")} />}
          <RowGroup>
            {career.related.map((occupation) => (
              <OccupationRow
                key={occupation.occupationCode}
                occupation={occupation}
                studentParams={studentParams}
              />
            ))}
          </RowGroup>
          <CareerFootnotes source={career.source} />
        </>
      )}
    </ReadScreen>
  );
}
