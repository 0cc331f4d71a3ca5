import {
  findSeatAt,
  findSeatOf,
  type Layout,
  listUsableDesks,
  type Seat,
} from "@waymark/contract/seating-layout";
import { isDeskRule, isSameDesk } from "@waymark/contract/seating-rules";

export function shuffleItems<Item>(items: Item[], drawFraction: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: drawFraction() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/**
 * Seats every student. Pinned students take their desks, and the others keep their seat in
 * `layout` unless it is pinned or blocked. The rest fill the free desks from the front, shuffled.
 */
export function fillSeats(
  layout: Layout,
  studentIds: string[],
  drawFraction: () => number,
): Seat[] {
  const deskRules = layout.rules.filter(isDeskRule);
  const pinnedSeats = deskRules
    .filter((rule) => rule.kind === "pinned")
    .map(({ row, col, studentIds: [studentId] }) => ({ row, col, studentId }));
  const keptSeats = layout.seats
    .filter((seat) => !findSeatOf(pinnedSeats, seat.studentId))
    .filter((seat) => !deskRules.some((rule) => isSameDesk(rule, seat)));
  const takenSeats = [...pinnedSeats, ...keptSeats];

  const freeDesks = listUsableDesks(layout).filter((desk) => !findSeatAt(takenSeats, desk));
  const unseatedIds = studentIds.filter((studentId) => !findSeatOf(takenSeats, studentId));
  const newSeats = shuffleItems(unseatedIds, drawFraction).map((studentId, index) => {
    const desk = freeDesks[index];
    if (!desk) throw new RangeError("layout has fewer usable desks than studentIds has entries");
    return { ...desk, studentId };
  });
  return [...takenSeats, ...newSeats];
}
