import fc from "fast-check";

import { hasWorsened } from "../../src/features/attention/attention.rules";

const PASS_MARK_PERCENT = 50;

function hasSeriesWorsened(name, values) {
  const history = values.map((value) => {
    const { index = null, ...inputs } = {
      attendance: null,
      gradeAvg: null,
      selAvg: null,
      [name]: value,
    };
    return { index, inputs };
  });
  return hasWorsened(history, PASS_MARK_PERCENT);
}

test.each([
  ["a fall of exactly 5", "selAvg", [65.1, 60.1], true],
  ["a smaller fall", "selAvg", [65, 60.1], false],
  ["small falls that add up", "gradeAvg", [45, 43, 40], true],
  ["a fall from a later best", "gradeAvg", [30, 48, 42], true],
  ["a fall that then recovers", "gradeAvg", [45, 35, 45], true],
  ["a fall across a missing value", "gradeAvg", [45, null, 40], true],
  ["a value that goes missing", "gradeAvg", [45, null], false],
  ["a first value under the pass mark", "gradeAvg", [null, 45], true],
  ["a first value over the pass mark", "gradeAvg", [null, 55], false],
  ["crossing the pass mark", "gradeAvg", [50, 49], true],
  ["crossing 90% attendance", "attendance", [90, 89], true],
  ["crossing 80% attendance", "attendance", [80, 79], true],
  ["entering a higher band", "index", [66, 67], true],
  ["an index that rises by 5", "index", [40, 45], true],
  ["an index that falls", "index", [70, 30], false],
])("%s (%s: %j) gives %s", (_description, name, values, expected) => {
  expect(hasSeriesWorsened(name, values)).toBe(expected);
});

test("an input that never falls has not worsened", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("attendance", "gradeAvg", "selAvg"),
      fc.array(fc.integer({ min: 0, max: 100 })),
      (name, values) => {
        const risingValues = values.toSorted((first, second) => first - second);
        expect(hasSeriesWorsened(name, risingValues)).toBe(false);
      },
    ),
  );
});
