import { randomUUID } from "node:crypto";

import { isRuleMet, layoutSchema, listUsableDesks, pruneLayout } from "../src/seating-layout";
import { createErrorMap } from "../src/validation";

const [ADA, BORA] = [randomUUID(), randomUUID()];
const STUDENTS = [{ id: ADA }, { id: BORA }];

const buildSeat = (studentId, row, col) => ({ studentId, row, col });
const pinStudent = (studentId, row, col) => ({ kind: "pinned", studentIds: [studentId], row, col });
const blockDesk = (row, col) => ({ kind: "blocked", studentIds: [], row, col });
const buildLayout = (values) => ({ rows: 3, cols: 3, seats: [], rules: [], ...values });

describe("isRuleMet", () => {
  test.each([
    ["together", "side by side", 0, 1, true],
    ["together", "one behind the other", 1, 0, true],
    ["together", "diagonal", 1, 1, false],
    ["together", "two desks away", 0, 2, false],
    ["apart", "side by side", 0, 1, false],
    ["apart", "diagonal", 1, 1, false],
    ["apart", "two desks away", 0, 2, true],
    ["apart", "two rows away", 2, 1, true],
  ])("%s, with the students %s", (kind, _, row, col, expected) => {
    const seats = [buildSeat(ADA, 0, 0), buildSeat(BORA, row, col)];

    expect(isRuleMet({ kind, studentIds: [ADA, BORA] }, seats)).toBe(expected);
  });

  test.each([
    [0, true],
    [1, false],
  ])("front, with the student in row %i", (row, expected) => {
    expect(isRuleMet({ kind: "front", studentIds: [ADA] }, [buildSeat(ADA, row, 2)])).toBe(
      expected,
    );
  });

  test.each([
    [1, true],
    [2, false],
  ])("pinned to column 1, with the student in column %i", (col, expected) => {
    expect(isRuleMet(pinStudent(ADA, 0, 1), [buildSeat(ADA, 0, col)])).toBe(expected);
  });

  test("a rule about a student with no seat is not met", () => {
    expect(isRuleMet({ kind: "apart", studentIds: [ADA, BORA] }, [buildSeat(ADA, 0, 0)])).toBe(
      false,
    );
  });
});

test("a blocked desk does not count as a seat", () => {
  expect(listUsableDesks(buildLayout({ rules: [blockDesk(1, 1)] }))).toHaveLength(8);
});

test.each([
  ["The limit is 12.", { rows: 13 }],
  ["A desk is outside the grid.", { seats: [buildSeat(ADA, 3, 0)] }],
  ["A desk is outside the grid.", { rules: [blockDesk(0, 3)] }],
  ["A student can have only one seat.", { seats: [buildSeat(ADA, 0, 0), buildSeat(ADA, 0, 1)] }],
  ["A desk can seat only one student.", { seats: [buildSeat(ADA, 0, 0), buildSeat(BORA, 0, 0)] }],
  [
    "A blocked desk can't seat a student.",
    { seats: [buildSeat(ADA, 0, 0)], rules: [blockDesk(0, 0)] },
  ],
  [
    "A desk can be pinned or blocked only once.",
    { rules: [pinStudent(ADA, 0, 0), blockDesk(0, 0)] },
  ],
  [
    "A student can be pinned to only one seat.",
    { rules: [pinStudent(ADA, 0, 0), pinStudent(ADA, 0, 1)] },
  ],
  ["Choose two different students.", { rules: [{ kind: "apart", studentIds: [ADA, ADA] }] }],
])("layoutSchema refuses with: %s", (expectedMessage, values) => {
  const { error } = layoutSchema.safeParse(buildLayout(values), { error: createErrorMap("en") });

  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

describe("pruneLayout", () => {
  test("removes the seats and desk rules outside the grid", () => {
    const layout = buildLayout({
      rows: 2,
      seats: [buildSeat(ADA, 0, 0), buildSeat(BORA, 2, 0)],
      rules: [pinStudent(BORA, 2, 0), blockDesk(1, 1)],
    });

    expect(pruneLayout(layout, STUDENTS)).toMatchObject({
      seats: [buildSeat(ADA, 0, 0)],
      rules: [blockDesk(1, 1)],
    });
  });

  test("unseats the student at a blocked desk", () => {
    const layout = buildLayout({ seats: [buildSeat(ADA, 0, 0)], rules: [blockDesk(0, 0)] });

    expect(pruneLayout(layout, STUDENTS).seats).toEqual([]);
  });
});
