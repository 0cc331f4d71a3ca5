import { findSeatAt, type Layout, listDesks, type Seat } from "@waymark/contract/seating-layout";
import {
  type Desk,
  getDeskDistance,
  isDeskRule,
  isRuleMetAt,
  isSameDesk,
  type StudentRule,
} from "@waymark/contract/seating-rules";

/**
 * The cost per desk of distance from a student's initial desk. It only breaks ties: on the largest
 * grid a swap's total stays below a rule's minimum weight of 1.
 */
const DISTANCE_COST = 1 / 64;

/** What occupies a desk: a student, or a vacancy. Every move is then a swap of two occupants. */
export interface Occupant {
  studentId: string | undefined;
  desk: Desk;
  initialDesk: Desk;
  constraints: Constraint[];
}

export interface Constraint {
  rule: StudentRule;
  first: Occupant;
  /** Equal to `first` in a rule about one student. */
  second: Occupant;
  /** The cost of leaving the rule unmet. It grows while the search fails to meet the rule. */
  weight: number;
  isMet: boolean;
}

export interface SearchState {
  occupants: Occupant[];
  /** The occupants of the desks that are neither pinned nor blocked. */
  movableOccupants: Occupant[];
  constraints: Constraint[];
}

function addConstraint(rule: StudentRule, occupants: Occupant[]): Constraint {
  const subjects = occupants.filter(({ studentId }) =>
    rule.studentIds.some((id) => id === studentId),
  );
  const [first, second = first] = subjects;
  if (!first || !second) throw new Error("rule.studentIds names no seated student");
  const isMet = isRuleMetAt(rule, first.desk, second.desk);
  const constraint = { rule, first, second, weight: 1, isMet };
  for (const subject of subjects) subject.constraints.push(constraint);
  return constraint;
}

/** `layout.seats` must seat every student and meet the pinned and blocked rules. */
export function createSearchState(layout: Layout): SearchState {
  const deskRules = layout.rules.filter(isDeskRule);
  const occupants = listDesks(layout).map((desk): Occupant => {
    const studentId = findSeatAt(layout.seats, desk)?.studentId;
    return { studentId, desk, initialDesk: desk, constraints: [] };
  });
  return {
    occupants,
    movableOccupants: occupants.filter(
      ({ desk }) => !deskRules.some((rule) => isSameDesk(rule, desk)),
    ),
    constraints: layout.rules
      .filter((rule) => !isDeskRule(rule))
      .map((rule) => addConstraint(rule, occupants)),
  };
}

/** The change in cost, over `mover`'s own rules and distance, if it swapped desks with `partner`. */
function getMoveCost(mover: Occupant, partner: Occupant): number {
  if (mover.studentId === undefined) return 0;
  const addedDistance =
    getDeskDistance(partner.desk, mover.initialDesk) -
    getDeskDistance(mover.desk, mover.initialDesk);
  let cost = addedDistance * DISTANCE_COST;
  for (const { rule, first, second, weight, isMet } of mover.constraints) {
    const other = first === mover ? second : first;
    // Pair rules are symmetric: the order of the desks is free, and swapping the pair has no effect.
    if (other === partner) continue;
    if (isRuleMetAt(rule, partner.desk, other.desk) !== isMet) cost += isMet ? weight : -weight;
  }
  return cost;
}

/** Negative for an improvement. Only the rules of the two occupants are evaluated. */
export function getSwapCost(first: Occupant, second: Occupant): number {
  return getMoveCost(first, second) + getMoveCost(second, first);
}

export function swapOccupants(first: Occupant, second: Occupant): void {
  [first.desk, second.desk] = [second.desk, first.desk];
  for (const constraint of [...first.constraints, ...second.constraints]) {
    constraint.isMet = isRuleMetAt(constraint.rule, constraint.first.desk, constraint.second.desk);
  }
}

export function listSeats({ occupants }: SearchState): Seat[] {
  return occupants.flatMap(({ desk, studentId }) => (studentId ? { ...desk, studentId } : []));
}
