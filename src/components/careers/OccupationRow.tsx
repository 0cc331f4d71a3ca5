import type { OccupationSummary } from "@waymark/contract/careers";
import { router } from "expo-router";

import { useMe } from "../../hooks/me.hooks";
import { Row } from "../ui/Row";
import { BookmarkButton } from "./BookmarkButton";
import { describeOccupation } from "./career-text";
import { ScoreBadge } from "./ScoreBadge";

/** The route parameters that name the student when a counsellor is looking. */
export type StudentParams = { studentId?: string; name?: string };

interface Props {
  occupation: OccupationSummary;
  studentParams?: StudentParams;
}

export function OccupationRow({ occupation, studentParams }: Props) {
  const isStudent = useMe().role === "student";
  const { occupationCode, title, score } = occupation;
  return (
    <Row
      title={title}
      subtitle={describeOccupation(occupation)}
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
}
