import type { SeatingPayload } from "@waymark/contract/ai";
import { suggestionSchema } from "@waymark/contract/plans";
import { getDeskKey } from "@waymark/contract/seating-layout";
import { areDistinct } from "@waymark/contract/validation";
import * as z from "zod";

const MAX_SUGGESTION_COUNT = 10;

export const suggestionsReplySchema = z.array(suggestionSchema).min(1).max(MAX_SUGGESTION_COUNT);

/** Accepts only a layout that gives each key in the payload its own seat on the grid. */
export function createSeatingReplySchema({ rows, cols, students }: SeatingPayload) {
  const seatSchema = z.object({
    row: z.int().gte(0).lt(rows),
    col: z.int().gte(0).lt(cols),
    key: z.enum(students.map((student) => student.key)),
  });
  return z.object({
    seats: z
      .array(seatSchema)
      .length(students.length)
      .refine((seats) => areDistinct(seats.map((seat) => seat.key)))
      .refine((seats) => areDistinct(seats.map(getDeskKey))),
  });
}
