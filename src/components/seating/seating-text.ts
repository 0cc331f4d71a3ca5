import type { RosterStudent } from "@waymark/contract/seating";
import type { Grid } from "@waymark/contract/seating-layout";
import {
  type Desk,
  isDeskRule,
  type RuleKind,
  type SeatingRule,
} from "@waymark/contract/seating-rules";

import { i18n } from "../../i18n/i18n";
import { compareText, joinDetails } from "../../utils/format";
import { getFirstName, getInitials } from "../../utils/names";
import type { IconName } from "../ui/Icon";

export const RULE_ICONS: Record<RuleKind, IconName> = {
  front: "eye",
  together: "people",
  apart: "resize",
  pinned: "lock-closed",
  blocked: "ban",
};

export interface NamedStudent extends RosterStudent {
  /** The shortest of "Ada", "Ada D." and the full name that no classmate shares. */
  shortName: string;
}

function listShortNames(displayName: string): string[] {
  const firstName = getFirstName(displayName);
  const [, lastInitial] = Array.from(getInitials(displayName));
  return lastInitial ? [firstName, `${firstName} ${lastInitial}.`] : [firstName];
}

/** Sorts the class by name and gives each student a name that fits a desk. */
export function nameStudents(students: RosterStudent[]): NamedStudent[] {
  const allNames = students.flatMap((student) => listShortNames(student.displayName));
  const isUnique = (name: string) => allNames.indexOf(name) === allNames.lastIndexOf(name);
  return students
    .map(({ id, displayName }) => ({
      id,
      displayName,
      shortName: listShortNames(displayName).find(isUnique) ?? displayName,
    }))
    .sort((first, second) => compareText(first.displayName, second.displayName));
}

export function findStudent(students: NamedStudent[], studentId: string | undefined) {
  return students.find((student) => student.id === studentId);
}

/** Users count rows and columns from 1. */
export function toDeskNumbers({ row, col }: Desk): Desk {
  return { row: row + 1, col: col + 1 };
}

export function formatGrid({ rows, cols }: Grid): string {
  return i18n.t("seating.grid.size", { rows, cols });
}

export function describeLayout(className: string, studentCount: number, grid: Grid): string {
  return joinDetails(
    className,
    i18n.t("classes.studentCount", { count: studentCount }),
    formatGrid(grid),
  );
}

export function describeRule(rule: SeatingRule, students: NamedStudent[]): string {
  const [first, second] = rule.studentIds.map((id) => findStudent(students, id)?.shortName);
  const deskNumbers = isDeskRule(rule) ? toDeskNumbers(rule) : {};
  return i18n.t(`seating.rules.kinds.${rule.kind}.summary`, { first, second, ...deskNumbers });
}
