import {
  findSeatAt,
  findSeatOf,
  isDeskBlocked,
  type Layout,
  MAX_RULE_COUNT,
} from "@waymark/contract/seating-layout";
import {
  type Desk,
  type DeskRule,
  isDeskRule,
  isSameDesk,
  MAX_GRID_SIZE,
  type SeatingRule,
} from "@waymark/contract/seating-rules";

import type { NamedStudent } from "./seating-text";

const clampGridSize = (size: number) => Math.min(Math.max(Math.ceil(size), 1), MAX_GRID_SIZE);

/** The smallest near-square grid that seats the class. */
export function createEmptyLayout(studentCount: number): Layout {
  const cols = clampGridSize(Math.sqrt(studentCount));
  return { rows: clampGridSize(studentCount / cols), cols, seats: [], rules: [] };
}

export function listUnseatedStudents({ seats }: Layout, students: NamedStudent[]) {
  return students.filter((student) => !findSeatOf(seats, student.id));
}

/** Whoever sat at `desk` takes the student's previous seat, or goes to the tray if there was none. */
export function moveStudent(layout: Layout, studentId: string, desk: Desk): Layout {
  const occupant = findSeatAt(layout.seats, desk);
  if (occupant?.studentId === studentId || isDeskBlocked(layout.rules, desk)) return layout;

  const previousSeat = findSeatOf(layout.seats, studentId);
  const seats = layout.seats.filter((seat) => seat !== occupant && seat !== previousSeat);
  seats.push({ ...desk, studentId });
  if (occupant && previousSeat) seats.push({ ...previousSeat, studentId: occupant.studentId });
  return { ...layout, seats };
}

/** Two rules about the same desk, two pins of one student, or two rules about the same students. */
function haveSameSubject(first: SeatingRule, second: SeatingRule): boolean {
  const haveSameStudents =
    [...first.studentIds].sort().join() === [...second.studentIds].sort().join();
  if (isDeskRule(first) && isDeskRule(second)) {
    return isSameDesk(first, second) || (first.kind === "pinned" && haveSameStudents);
  }
  return !isDeskRule(first) && !isDeskRule(second) && haveSameStudents;
}

/** The new rule replaces any that it repeats or contradicts. */
export function addRule(layout: Layout, rule: SeatingRule): Layout {
  const rules = [...layout.rules.filter((other) => !haveSameSubject(other, rule)), rule];
  return rules.length > MAX_RULE_COUNT ? layout : { ...layout, rules };
}

export function removeRule(layout: Layout, rule: SeatingRule): Layout {
  return { ...layout, rules: layout.rules.filter((other) => other !== rule) };
}

/** Blocks `desk` or pins its occupant, or removes that rule if it already exists. */
export function toggleDeskRule(layout: Layout, kind: DeskRule["kind"], desk: Desk): Layout {
  if (kind === "blocked") {
    const block = layout.rules.find((rule) => rule.kind === kind && isSameDesk(rule, desk));
    return block ? removeRule(layout, block) : addRule(layout, { kind, studentIds: [], ...desk });
  }
  const studentId = findSeatAt(layout.seats, desk)?.studentId;
  if (!studentId) return layout;
  const pin = layout.rules.find((rule) => rule.kind === kind && rule.studentIds[0] === studentId);
  return pin
    ? removeRule(layout, pin)
    : addRule(layout, { kind, studentIds: [studentId], ...desk });
}
