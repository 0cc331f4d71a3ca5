import type { AttentionFilter } from "@waymark/contract/attention";
import type { GroupSummary, Overview } from "@waymark/contract/overview";

import { i18n } from "../../i18n/i18n";
import { compareText } from "../../utils/format";

/** The school, a grade or a class. */
export interface Group {
  key: string;
  name: string;
  summary: GroupSummary;
  subgroups: Group[];
  subgroupsTitle?: string;
  /** Selects the group's students in the attention list. Null if no filter does. */
  attentionFilter: AttentionFilter | null;
}

function buildGradeGroup(grade: Overview["grades"][number]): Group {
  const level = grade.gradeLevel;
  const classGroups = grade.classes.map((summary): Group => ({
    key: `${level}-${summary.classId}`,
    name: summary.className ?? i18n.t("overview.noClass"),
    summary,
    subgroups: [],
    attentionFilter: summary.classId ? { classId: summary.classId } : null,
  }));
  return {
    key: String(level),
    name: level === null ? i18n.t("overview.noGrade") : i18n.t("profile.grade", { level }),
    summary: grade,
    subgroups: classGroups.sort((first, second) => compareText(first.name, second.name)),
    subgroupsTitle: i18n.t("overview.byClass"),
    attentionFilter: level === null ? null : { gradeLevel: level },
  };
}

/** The grade or class with `key`, or else the whole school. */
export function findGroup(overview: Overview, schoolName: string, key: string | undefined): Group {
  const grades = overview.grades.map(buildGradeGroup);
  const school: Group = {
    key: "school",
    name: schoolName,
    summary: overview.school,
    subgroups: grades,
    subgroupsTitle: i18n.t("overview.byGrade"),
    attentionFilter: null,
  };
  const gradesAndClasses = grades.flatMap((grade) => [grade, ...grade.subgroups]);
  return gradesAndClasses.find((group) => group.key === key) ?? school;
}
