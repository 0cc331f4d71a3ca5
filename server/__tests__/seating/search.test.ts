import { randomUUID } from "node:crypto";

import { findSeatOf, isRuleMet, layoutSchema, listDesks } from "@waymark/contract/seating-layout";
import { isDeskRule, isSameDesk } from "@waymark/contract/seating-rules";
import fc from "fast-check";

import {
  generateClass,
  HARD_RULE_COUNTS,
  TYPICAL_RULE_COUNTS,
} from "../../../bench/support/seating-classes";
import { createRandom } from "../../../dev/demo/random";
import { arrangeSeats } from "../../src/features/seating/search";

const STUDENT_IDS = Array.from({ length: 12 }, () => randomUUID());

/** The long timeout makes the result independent of the machine's speed. */
const buildOptions = (seed = 1) => ({
  timeoutMs: 30_000,
  drawFraction: createRandom(seed).drawFraction,
});

function buildFullLayout(rules) {
  const grid = { rows: 3, cols: 4 };
  const seats = listDesks(grid).map((desk, index) => ({ ...desk, studentId: STUDENT_IDS[index] }));
  return { ...grid, seats, rules };
}

const listMovedSeats = (layout, seats) =>
  seats.filter((seat) => !isSameDesk(seat, findSeatOf(layout.seats, seat.studentId)));

const buildFrontRule = (studentId) => ({ kind: "front", studentIds: [studentId] });

/** Six students for a front row of four desks. */
const UNSATISFIABLE_RULES = STUDENT_IDS.slice(6).map(buildFrontRule);

test.each([
  [18, TYPICAL_RULE_COUNTS],
  [81, HARD_RULE_COUNTS],
])("meets all %i rules of a class of 30 on a full grid", async (_, ruleCounts) => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const { layout, studentIds } = generateClass(seed, ruleCounts);

    const seats = await arrangeSeats(layout, studentIds, buildOptions());

    expect(layout.rules.filter((rule) => !isRuleMet(rule, seats))).toEqual([]);
  });
  await fc.assert(property, { numRuns: 20 });
});

test("any rules give a valid, complete layout that keeps every pin and block", async () => {
  const grid = { rows: 4, cols: 4 };
  const pickItems = (items, count) =>
    fc.shuffledSubarray(items, { minLength: count, maxLength: count });
  const pairRule = fc.record({
    kind: fc.constantFrom("together", "apart"),
    studentIds: pickItems(STUDENT_IDS, 2),
  });
  const property = fc.asyncProperty(
    fc.array(pairRule, { maxLength: 20 }),
    pickItems(listDesks(grid), 3),
    fc.shuffledSubarray(listDesks(grid), { maxLength: STUDENT_IDS.length }),
    async (pairRules, ruleDesks, occupiedDesks) => {
      const rules = [
        ...pairRules,
        { kind: "pinned", studentIds: [STUDENT_IDS[0]], ...ruleDesks[0] },
        { kind: "pinned", studentIds: [STUDENT_IDS[11]], ...ruleDesks[1] },
        { kind: "blocked", studentIds: [], ...ruleDesks[2] },
      ];
      const initialSeats = occupiedDesks.map((desk, index) => ({
        ...desk,
        studentId: STUDENT_IDS[index],
      }));
      const layout = { ...grid, seats: initialSeats, rules };

      const seats = await arrangeSeats(layout, STUDENT_IDS, { ...buildOptions(), timeoutMs: 5 });

      expect(seats).toHaveLength(STUDENT_IDS.length);
      expect(layoutSchema.safeParse({ ...layout, seats }).error).toBeUndefined();
      expect(rules.filter((rule) => isDeskRule(rule) && !isRuleMet(rule, seats))).toEqual([]);
    },
  );
  await fc.assert(property);
});

test("moves nobody when the rules are already met", async () => {
  const layout = buildFullLayout([buildFrontRule(STUDENT_IDS[0])]);

  const seats = await arrangeSeats(layout, STUDENT_IDS, buildOptions());

  expect(listMovedSeats(layout, seats)).toEqual([]);
});

test("meets one unmet rule with the shortest swap", async () => {
  const layout = buildFullLayout([buildFrontRule(STUDENT_IDS[10])]);

  const seats = await arrangeSeats(layout, STUDENT_IDS, buildOptions());

  expect(listMovedSeats(layout, seats)).toEqual([
    { row: 2, col: 2, studentId: STUDENT_IDS[2] },
    { row: 0, col: 2, studentId: STUDENT_IDS[10] },
  ]);
});

test("a random fill of a large grid uses the front rows", async () => {
  const layout = { rows: 12, cols: 6, seats: [], rules: [] };

  const seats = await arrangeSeats(layout, STUDENT_IDS, buildOptions());

  expect(new Set(seats.map((seat) => seat.row))).toEqual(new Set([0, 1]));
});

test("two random fills differ", async () => {
  const layout = { rows: 3, cols: 4, seats: [], rules: [] };

  const firstSeats = await arrangeSeats(layout, STUDENT_IDS, buildOptions(1));
  const secondSeats = await arrangeSeats(layout, STUDENT_IDS, buildOptions(2));

  expect(firstSeats).not.toEqual(secondSeats);
});

test("unsatisfiable rules give the best layout found by the timeout", async () => {
  const seats = await arrangeSeats(buildFullLayout(UNSATISFIABLE_RULES), STUDENT_IDS);

  expect(UNSATISFIABLE_RULES.filter((rule) => isRuleMet(rule, seats))).toHaveLength(4);
});

test("the event loop keeps running during a search", async () => {
  const onTick = jest.fn();
  const timer = setInterval(onTick, 1);

  await arrangeSeats(buildFullLayout(UNSATISFIABLE_RULES), STUDENT_IDS);
  clearInterval(timer);

  expect(onTick.mock.calls.length).toBeGreaterThan(5);
});
