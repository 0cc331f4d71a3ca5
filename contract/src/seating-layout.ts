import * as z from "zod";

import { idSchema } from "./common";
import {
  type Desk,
  deskSchema,
  isDeskRule,
  isRuleMetAt,
  isSameDesk,
  MAX_GRID_SIZE,
  type SeatingRule,
  seatingRuleSchema,
} from "./seating-rules";
import { areDistinct, withMessage } from "./validation";

export const MAX_RULE_COUNT = 300;

const gridSizeSchema = z.int().min(1).max(MAX_GRID_SIZE);

export const gridSchema = z.object({ rows: gridSizeSchema, cols: gridSizeSchema });
export type Grid = z.infer<typeof gridSchema>;

export const seatSchema = deskSchema.extend({ studentId: idSchema });
export type Seat = z.infer<typeof seatSchema>;

export const layoutFields = {
  ...gridSchema.shape,
  seats: z.array(seatSchema).max(MAX_GRID_SIZE ** 2),
  rules: z.array(seatingRuleSchema).max(MAX_RULE_COUNT),
};
export type Layout = z.infer<z.ZodObject<typeof layoutFields>>;

export const layoutChecks = [
  z.refine<Layout>(
    ({ seats, rules, ...grid }) =>
      [...seats, ...rules.filter(isDeskRule)].every((desk) => isOnGrid(grid, desk)),
    withMessage({ en: "A desk is outside the grid.", tr: "Bir sıra düzenin dışında kalıyor." }),
  ),
  z.refine<Layout>(
    ({ seats }) => areDistinct(seats.map((seat) => seat.studentId)),
    withMessage({
      en: "A student can have only one seat.",
      tr: "Bir öğrencinin yalnızca bir yeri olabilir.",
    }),
  ),
  z.refine<Layout>(
    ({ seats }) => areDistinct(seats.map(getDeskKey)),
    withMessage({
      en: "A desk can seat only one student.",
      tr: "Bir sıraya yalnızca bir öğrenci oturabilir.",
    }),
  ),
  z.refine<Layout>(
    ({ seats, rules }) => {
      const blockedKeys = new Set(rules.filter((rule) => rule.kind === "blocked").map(getDeskKey));
      return seats.every((seat) => !blockedKeys.has(getDeskKey(seat)));
    },
    withMessage({
      en: "A blocked desk can't seat a student.",
      tr: "Kapalı bir sıraya öğrenci oturamaz.",
    }),
  ),
  z.refine<Layout>(
    ({ rules }) => areDistinct(rules.filter(isDeskRule).map(getDeskKey)),
    withMessage({
      en: "A desk can be pinned or blocked only once.",
      tr: "Bir sıra yalnızca bir kez sabitlenebilir ya da kapatılabilir.",
    }),
  ),
  z.refine<Layout>(
    ({ rules }) => areDistinct(rules.filter(isDeskRule).flatMap((rule) => rule.studentIds)),
    withMessage({
      en: "A student can be pinned to only one seat.",
      tr: "Bir öğrenci yalnızca bir yere sabitlenebilir.",
    }),
  ),
];

export const layoutSchema = z.object(layoutFields).check(...layoutChecks);

export function getDeskKey({ row, col }: Desk): string {
  return `${row}:${col}`;
}

function isOnGrid({ rows, cols }: Grid, { row, col }: Desk): boolean {
  return row < rows && col < cols;
}

/** Every desk of the grid, row by row from the front. */
export function listDesks({ rows, cols }: Grid): Desk[] {
  return Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols),
    col: index % cols,
  }));
}

export function isDeskBlocked(rules: SeatingRule[], desk: Desk): boolean {
  return rules.some((rule) => rule.kind === "blocked" && isSameDesk(rule, desk));
}

/** The desks that count as seats. */
export function listUsableDesks(layout: Layout): Desk[] {
  return listDesks(layout).filter((desk) => !isDeskBlocked(layout.rules, desk));
}

export function findSeatAt(seats: Seat[], desk: Desk): Seat | undefined {
  return seats.find((seat) => isSameDesk(seat, desk));
}

export function findSeatOf(seats: Seat[], studentId: string): Seat | undefined {
  return seats.find((seat) => seat.studentId === studentId);
}

/** A rule about a student who has no seat is not met. */
export function isRuleMet(rule: SeatingRule, seats: Seat[]): boolean {
  if (rule.kind === "blocked") return !findSeatAt(seats, rule);
  const [firstId, secondId = firstId] = rule.studentIds;
  const first = findSeatOf(seats, firstId);
  const second = findSeatOf(seats, secondId);
  return first !== undefined && second !== undefined && isRuleMetAt(rule, first, second);
}

/** Removes the seats and rules that a change of the class, the grid or the blocked desks made invalid. */
export function pruneLayout(layout: Layout, students: { id: string }[]): Layout {
  const studentIds = new Set(students.map((student) => student.id));
  const rules = layout.rules
    .filter((rule) => rule.studentIds.every((studentId) => studentIds.has(studentId)))
    .filter((rule) => !isDeskRule(rule) || isOnGrid(layout, rule));
  const seats = layout.seats
    .filter((seat) => studentIds.has(seat.studentId))
    .filter((seat) => isOnGrid(layout, seat) && !isDeskBlocked(rules, seat));
  return { rows: layout.rows, cols: layout.cols, seats, rules };
}
