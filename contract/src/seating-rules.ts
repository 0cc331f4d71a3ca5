import * as z from "zod";

import { idSchema } from "./common";
import { withMessage } from "./validation";

/** The most rows, and the most columns, of a grid. */
export const MAX_GRID_SIZE = 12;

export const RULE_KINDS = ["front", "together", "apart", "pinned", "blocked"] as const;
export type RuleKind = (typeof RULE_KINDS)[number];

const gridIndexSchema = z
  .int()
  .min(0)
  .max(MAX_GRID_SIZE - 1);

/** A position in the grid, counted from 0. Row 0 is the front row. */
export const deskSchema = z.object({ row: gridIndexSchema, col: gridIndexSchema });
export type Desk = z.infer<typeof deskSchema>;

const studentPairSchema = z
  .tuple([idSchema, idSchema])
  .refine(
    ([firstId, secondId]) => firstId !== secondId,
    withMessage({ en: "Choose two different students.", tr: "İki farklı öğrenci seçin." }),
  );

export const seatingRuleSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("front"), studentIds: z.tuple([idSchema]) }),
  z.object({ kind: z.literal("together"), studentIds: studentPairSchema }),
  z.object({ kind: z.literal("apart"), studentIds: studentPairSchema }),
  deskSchema.extend({ kind: z.literal("pinned"), studentIds: z.tuple([idSchema]) }),
  deskSchema.extend({
    kind: z.literal("blocked"),
    studentIds: z.array(idSchema).max(0).default([]),
  }),
]);
export type SeatingRule = z.infer<typeof seatingRuleSchema>;

/** A rule that names a desk: a pinned seat or a blocked desk. */
export type DeskRule = Extract<SeatingRule, Desk>;
export type StudentRule = Exclude<SeatingRule, Desk>;

export function isDeskRule(rule: SeatingRule): rule is DeskRule {
  return rule.kind === "pinned" || rule.kind === "blocked";
}

export function isSameDesk(first: Desk, second: Desk): boolean {
  return first.row === second.row && first.col === second.col;
}

/** The Manhattan distance, which is 1 for desks that share an edge. */
export function getDeskDistance(first: Desk, second: Desk): number {
  return Math.abs(first.row - second.row) + Math.abs(first.col - second.col);
}

/** Whether `rule` holds with its students at these desks. A rule about one student ignores `second`. */
export function isRuleMetAt(
  rule: Exclude<SeatingRule, { kind: "blocked" }>,
  first: Desk,
  second: Desk,
): boolean {
  switch (rule.kind) {
    case "apart":
      return Math.abs(first.row - second.row) > 1 || Math.abs(first.col - second.col) > 1;
    case "together":
      return getDeskDistance(first, second) === 1;
    case "front":
      return first.row === 0;
    case "pinned":
      return isSameDesk(first, rule);
  }
}
