import { layoutSchema, MAX_RULE_COUNT, pruneLayout } from "@waymark/contract/seating-layout";
import fc from "fast-check";

import {
  addRule,
  createEmptyLayout,
  moveStudent,
  toggleDeskRule,
} from "../../src/components/seating/layout-edits";

const STUDENT_IDS = [1, 2, 3].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const [ADA, BORA, CEM] = STUDENT_IDS;
const LEFT = { row: 0, col: 0 };
const RIGHT = { row: 0, col: 1 };
const BACK = { row: 1, col: 0 };
const LAYOUT = {
  rows: 2,
  cols: 2,
  seats: [
    { ...LEFT, studentId: ADA },
    { ...RIGHT, studentId: BORA },
  ],
  rules: [],
};

test.each([
  [0, 1, 1],
  [23, 5, 5],
  [30, 5, 6],
  [200, 12, 12],
])("a class of %i starts on a %i × %i grid", (studentCount, rows, cols) => {
  expect(createEmptyLayout(studentCount)).toMatchObject({ rows, cols });
});

test("moving onto a classmate swaps their seats", () => {
  expect(moveStudent(LAYOUT, ADA, RIGHT).seats).toEqual([
    { ...RIGHT, studentId: ADA },
    { ...LEFT, studentId: BORA },
  ]);
});

test("moving from the tray onto a classmate sends the classmate to the tray", () => {
  expect(moveStudent(LAYOUT, CEM, RIGHT).seats.map((seat) => seat.studentId)).toEqual([ADA, CEM]);
});

test("moving onto a blocked desk changes nothing", () => {
  const layout = toggleDeskRule(LAYOUT, "blocked", BACK);

  expect(moveStudent(layout, ADA, BACK)).toBe(layout);
});

test("a rule about a pair replaces the opposite rule", () => {
  const apartRule = { kind: "apart", studentIds: [BORA, ADA] };
  const layout = addRule(LAYOUT, { kind: "together", studentIds: [ADA, BORA] });

  expect(addRule(layout, apartRule).rules).toEqual([apartRule]);
});

test("no rule is added past the limit", () => {
  const layout = {
    ...LAYOUT,
    rules: Array(MAX_RULE_COUNT).fill({ kind: "front", studentIds: [ADA] }),
  };

  expect(addRule(layout, { kind: "front", studentIds: [BORA] })).toBe(layout);
});

test.each(["pinned", "blocked"])("toggling a %s desk again removes the rule", (kind) => {
  const layout = toggleDeskRule(LAYOUT, kind, LEFT);

  expect(layout.rules).toHaveLength(1);
  expect(toggleDeskRule(layout, kind, LEFT).rules).toEqual([]);
});

test("any sequence of edits leaves a valid layout", () => {
  const students = STUDENT_IDS.map((id) => ({ id }));
  const edits = {
    move: (layout, { studentId, desk }) => moveStudent(layout, studentId, desk),
    pin: (layout, { desk }) => toggleDeskRule(layout, "pinned", desk),
    block: (layout, { desk }) => toggleDeskRule(layout, "blocked", desk),
    resize: (layout, { desk }) => ({ ...layout, rows: desk.row + 1, cols: desk.col + 1 }),
  };
  const step = fc.record({
    editName: fc.constantFrom(...Object.keys(edits)),
    studentId: fc.constantFrom(...STUDENT_IDS),
    desk: fc.record({ row: fc.nat(1), col: fc.nat(1) }),
  });
  fc.assert(
    fc.property(fc.array(step, { size: "medium" }), (steps) => {
      let layout = LAYOUT;
      for (const { editName, ...target } of steps) {
        layout = pruneLayout(edits[editName](layout, target), students);
        expect(layoutSchema.safeParse(layout).error).toBeUndefined();
      }
    }),
  );
});
