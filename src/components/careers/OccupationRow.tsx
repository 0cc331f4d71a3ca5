import type { OccupationSummary } from "@waymark/contract/careers";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/me.hooks";
import { capitaliseText, joinDetails } from "../../utils/format";
import { Row } from "../ui/Row";
import { BookmarkButton } from "./BookmarkButton";
import { ScoreBadge } from "./ScoreBadge";

/** The route parameters that name the student when a counsellor is looking. */
export type StudentParams = { studentId?: string; name?: string };

interface Props {
  occupation: OccupationSummary;
  studentParams?: StudentParams;
}

/** Memoised, because the list renders again for each letter typed in the search box. */
export const OccupationRow = memo(function OccupationRow({ occupation, studentParams }: Props) {
  const { t, i18n } = useTranslation();
  const isStudent = useMe().role === "student";
  const { occupationCode, title, score, mainInterests, studyLevel } = occupation;
  const areaNames = mainInterests.map((area) => t(`traits.interests.${area}.name`));
  return (
    <Row
      title={title}
      subtitle={joinDetails(
        capitaliseText(areaNames.join(", ").toLocaleLowerCase(i18n.language)),
        studyLevel && t(`careers.studyLevels.${studyLevel}.name`),
      )}
      leading={<ScoreBadge score={score} />}
      trailingControl={isStudent && <BookmarkButton occupation={occupation} />}
      onPress={() =>
        router.push({
          pathname: "/careers/occupations/[id]",
          params: { ...studentParams, id: occupationCode },
        })
      }
    />
  );
});
